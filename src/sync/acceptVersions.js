import { isSameVersion, supersedes } from '@rateleaf/core/merge.js';
import { readDeviceState, writeDeviceState } from '../database/deviceState.js';
import { purgeRecords, putRecords, storedVersions } from '../database/records.js';
import { dequeue } from '../database/syncQueue.js';
import { TABLES } from '../database/tables.js';

const ONE_PER_ACCOUNT = ['ShopProfile', 'SeriesHolder'];
const idsOf = (records) => records.map((record) => record.id);

/**
 * Takes versions that the server holds, as `[{type, record}]`, and gives back those that changed this phone.
 * A queue entry goes only when the server's version is ours or beats it, so an edit made meanwhile is still sent.
 */
export async function acceptVersions(sql, versions) {
  const { joining, purgedUpTo = 0 } = await readDeviceState(sql);
  const changes = [];
  let latestTombstone = purgedUpTo;

  for (const type of Object.keys(TABLES)) {
    const records = versions.filter((version) => version.type === type).map((version) => version.record);
    const stored = await storedVersions(sql, type, idsOf(records));
    // A phone that joins an account takes its shop, however recently it set up one of its own.
    const wins = (record) => (joining && ONE_PER_ACCOUNT.includes(type)) || supersedes(record, stored.get(record.id));
    const winners = records.filter(wins);
    const settled = records.filter((record) => wins(record) || isSameVersion(record, stored.get(record.id)));
    const tombstones = settled.filter((record) => record.deleted);

    await putRecords(sql, type, winners);
    await dequeue(sql, type, idsOf(settled));
    await purgeRecords(sql, type, idsOf(tombstones));
    for (const { updatedAt } of tombstones) latestTombstone = Math.max(latestTombstone, updatedAt);
    for (const record of winners) changes.push({ type, record });
  }

  if (latestTombstone > purgedUpTo) await writeDeviceState(sql, { purgedUpTo: latestTombstone });
  return changes;
}
