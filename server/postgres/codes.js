const COUNT_REQUEST = `
  INSERT INTO request_counts AS known (key, count, expires_at) VALUES ($1, 1, $3)
  ON CONFLICT (key) DO UPDATE SET
    count = CASE WHEN known.expires_at > $2 THEN known.count + 1 ELSE 1 END,
    expires_at = CASE WHEN known.expires_at > $2 THEN known.expires_at ELSE $3 END
  RETURNING count`;

const SAVE_CODE = `
  INSERT INTO sign_in_codes (address_key, code_hash, expires_at) VALUES ($1, $2, $3)
  ON CONFLICT (address_key) DO UPDATE SET code_hash = $2, expires_at = $3`;

// One statement under the row's lock: parallel guesses are each counted, and only one can use the code.
const SPEND_CODE = `
  WITH attempt AS (
    SELECT CASE
      WHEN failures >= $4 AND failures_expire_at > $3 THEN 'locked'
      WHEN expires_at <= $3 THEN 'expired'
      WHEN code_hash = $2 THEN 'accepted'
      ELSE 'wrong'
    END AS outcome
    FROM sign_in_codes WHERE address_key = $1 FOR UPDATE
  ), counted AS (
    UPDATE sign_in_codes
    SET failures = CASE WHEN failures_expire_at > $3 THEN failures + 1 ELSE 1 END, failures_expire_at = $5
    FROM attempt WHERE address_key = $1 AND outcome = 'wrong'
  ), used AS (
    DELETE FROM sign_in_codes USING attempt WHERE address_key = $1 AND outcome = 'accepted'
  )
  SELECT outcome FROM attempt`;

// Skipping locked rows keeps two instances that tidy at once from waiting on each other.
const FORGET_EXPIRED = `
  WITH codes AS (
    DELETE FROM sign_in_codes WHERE address_key IN (
      SELECT address_key FROM sign_in_codes WHERE expires_at <= $1 AND failures_expire_at <= $1 FOR UPDATE SKIP LOCKED
    )
  )
  DELETE FROM request_counts WHERE key IN (SELECT key FROM request_counts WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`;

export const codeQueries = ({ query }) => ({
  async countRequest({ key, now, windowMs }) {
    const [{ count }] = await query(COUNT_REQUEST, [key, now, now + windowMs]);
    return count;
  },

  saveCode: ({ addressKey, codeHash, expiresAt }) => query(SAVE_CODE, [addressKey, codeHash, expiresAt]),

  async spendCode({ addressKey, codeHash, now, attempts, windowMs }) {
    const [attempt] = await query(SPEND_CODE, [addressKey, codeHash, now, attempts, now + windowMs]);
    return attempt?.outcome ?? 'expired';
  },

  forgetExpired: (now) => query(FORGET_EXPIRED, [now]),
});
