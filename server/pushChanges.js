import { isSameVersion, supersedes, tombstoneOf } from '@rateleaf/core/merge.js';
import { recordFault } from '@rateleaf/core/schemas.js';
import { ApiError } from './errors.js';

export const keyOf = ({ type, id }) => `${type}/${id}`;

const byKey = (rows) => new Map(rows.map((row) => [keyOf(row), row]));
const textOrNull = (value) => (typeof value === 'string' ? value : null);

/** The row that a change would store, or its `rejected` result. */
function readChange(change) {
  const { type, record } = change ?? {};
  const reject = (reason) => ({ type: textOrNull(type), id: textOrNull(record?.id), status: 'rejected', reason });
  const fault = recordFault(type, record);
  if (fault) return reject(fault.reason);
  try {
    const json = JSON.stringify(record.deleted ? tombstoneOf(record) : record);
    return { type, id: record.id, updatedAt: record.updatedAt, deviceId: record.deviceId, json };
  } catch {
    return reject('record is nested too deeply');
  }
}

/** Reads the stored records that beat a change. One always fits a reply; many large ones must not fill the memory. */
async function readStoredWinners(records, versions, replyBytes) {
  if (versions.length === 0) return [];
  if (versions.length > 1 && versions.reduce((sum, { bytes }) => sum + bytes, 0) > replyBytes) {
    throw new ApiError('too_large', { message: `The newer records exceed ${replyBytes} bytes. Pull, then push.` });
  }
  return records.read(versions);
}

/** Stores the rows that win, and gives every record's winner by key. */
async function mergeRows(records, rows, replyBytes) {
  const winners = byKey(await records.versionsOf(rows));
  for (const row of rows) {
    if (supersedes(row, winners.get(keyOf(row)))) winners.set(keyOf(row), row);
  }
  const toWrite = [];
  const toRead = new Set();
  for (const row of rows) {
    const winner = winners.get(keyOf(row));
    if (winner === row) toWrite.push(row);
    else if (!winner.json && !isSameVersion(row, winner)) toRead.add(winner);
  }
  for (const stored of await readStoredWinners(records, [...toRead], replyBytes)) winners.set(keyOf(stored), stored);
  if (toWrite.length > 0) await records.write(toWrite);
  return winners;
}

/** One result for each change, in order. A `stale` one carries the winning record as `json`. */
export async function pushChanges(store, ownerId, changes, { now, replyBytes }) {
  const entries = changes.map(readChange);
  const rows = entries.filter(({ status }) => status !== 'rejected');
  if (rows.length === 0) return entries;
  const winners = await store.changeRecords(ownerId, { stamps: rows.length, now }, (records) =>
    mergeRows(records, rows, replyBytes),
  );
  return entries.map((entry) => {
    if (entry.status === 'rejected') return entry;
    const { type, id } = entry;
    const winner = winners.get(keyOf(entry));
    return isSameVersion(entry, winner)
      ? { type, id, status: 'applied' }
      : { type, id, status: 'stale', json: winner.json };
  });
}
