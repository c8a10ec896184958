import { randomUUID } from 'node:crypto';
import { ApiError } from '@rateleaf/server/errors.js';
import { keyOf } from '@rateleaf/server/pushChanges.js';
import { createMemoryCodes } from './memoryCodes.js';

/** The server's store, kept in memory. The contract suite holds it to the same behaviour as PostgreSQL's. */
export function createMemoryStore() {
  const accounts = new Map();
  const sessions = new Map();

  function addAccount(email) {
    const id = randomUUID();
    const lastPush = Promise.resolve();
    accounts.set(id, { id, email, deviceIds: [], lastStamp: 0, lastPush, records: new Map(), photos: new Map() });
    return accounts.get(id);
  }

  function livingAccount(ownerId) {
    if (!accounts.has(ownerId)) throw new ApiError('account_deleted');
    return accounts.get(ownerId);
  }

  return {
    ...createMemoryCodes(),

    async openSession({ email, deviceId, tokenHash }) {
      const { id, deviceIds } = [...accounts.values()].find((known) => known.email === email) ?? addAccount(email);
      if (!deviceIds.includes(deviceId)) deviceIds.push(deviceId);
      sessions.set(tokenHash, id);
      return { ownerId: id, devicePosition: deviceIds.indexOf(deviceId) + 1 };
    },

    async findSession(tokenHash) {
      const ownerId = sessions.get(tokenHash);
      return ownerId && { ownerId: accounts.has(ownerId) ? ownerId : null };
    },

    closeSession: async (tokenHash) => sessions.delete(tokenHash),
    deleteAccount: async (ownerId) => accounts.delete(ownerId),

    async changeRecords(ownerId, { now }, work) {
      const account = livingAccount(ownerId);
      const push = account.lastPush.then(() => work(recordsOf(account, now)));
      account.lastPush = push.catch(() => {});
      return push;
    },

    async readPage(ownerId, { since, maxRows, maxBytes }) {
      const later = [...(accounts.get(ownerId)?.records.values() ?? [])].filter(({ stamp }) => stamp > since);
      let bytes = 0;
      const rows = later.slice(0, maxRows).filter((row, index) => (bytes += row.bytes) <= maxBytes || index === 0);
      return { rows, hasMore: rows.length < later.length };
    },

    savePhoto: async (ownerId, photoHash, bytes) => livingAccount(ownerId).photos.set(photoHash, bytes),
    readPhoto: async (ownerId, photoHash) => accounts.get(ownerId)?.photos.get(photoHash),
    async ping() {},
    async close() {},
  };
}

function recordsOf(account, now) {
  const read = async (keys) => keys.flatMap((key) => account.records.get(keyOf(key)) ?? []);
  return {
    read,
    versionsOf: async (keys) => (await read(keys)).map(({ json, ...version }) => version),
    async write(rows) {
      for (const row of rows) {
        account.lastStamp = Math.max(account.lastStamp, now) + 1;
        // Deleting first moves the record to the end, which keeps the map in the order of its stamps.
        account.records.delete(keyOf(row));
        account.records.set(keyOf(row), { ...row, stamp: account.lastStamp, bytes: Buffer.byteLength(row.json) });
      }
    },
  };
}
