/** The sign-in codes and request counts of the in-memory store. */
export function createMemoryCodes() {
  const codes = new Map();
  const counts = new Map();

  return {
    async countRequest({ key, now, windowMs }) {
      if (!(counts.get(key)?.expiresAt > now)) counts.set(key, { count: 0, expiresAt: now + windowMs });
      return ++counts.get(key).count;
    },

    async saveCode({ addressKey, codeHash, expiresAt }) {
      codes.set(addressKey, { failures: 0, failuresExpireAt: 0, ...codes.get(addressKey), codeHash, expiresAt });
    },

    async spendCode({ addressKey, codeHash, now, attempts, windowMs }) {
      const code = codes.get(addressKey);
      const failures = code?.failuresExpireAt > now ? code.failures : 0;
      if (failures >= attempts) return 'locked';
      if (!code || code.expiresAt <= now) return 'expired';
      if (code.codeHash === codeHash) {
        codes.delete(addressKey);
        return 'accepted';
      }
      codes.set(addressKey, { ...code, failures: failures + 1, failuresExpireAt: now + windowMs });
      return 'wrong';
    },

    async forgetExpired(now) {
      for (const entries of [codes, counts]) {
        for (const [key, { expiresAt, failuresExpireAt = 0 }] of entries) {
          if (Math.max(expiresAt, failuresExpireAt) <= now) entries.delete(key);
        }
      }
    },
  };
}
