const OPEN_SESSION = `
  WITH account AS (
    INSERT INTO accounts AS known (email, device_ids) VALUES ($1, ARRAY[$2::text])
    ON CONFLICT (email) DO UPDATE SET
      device_ids = CASE WHEN $2 = ANY (known.device_ids) THEN known.device_ids ELSE known.device_ids || $2 END
    RETURNING id, device_ids
  ), session AS (
    INSERT INTO sessions (token_hash, owner_id) SELECT $3, id FROM account
  )
  SELECT id AS "ownerId", array_position(device_ids, $2) AS "devicePosition" FROM account`;

export const accountQueries = ({ query }) => ({
  async openSession({ email, deviceId, tokenHash }) {
    const [session] = await query(OPEN_SESSION, [email, deviceId, tokenHash]);
    return session;
  },

  async findSession(tokenHash) {
    const [session] = await query('SELECT owner_id AS "ownerId" FROM sessions WHERE token_hash = $1', [tokenHash]);
    return session;
  },

  closeSession: (tokenHash) => query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]),

  deleteAccount: (ownerId) => query('DELETE FROM accounts WHERE id = $1', [ownerId]),
});
