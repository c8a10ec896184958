// The queue names records whose current version the server has yet to confirm.
import { inBatches, storedVersions } from './records.js';
import { TABLES } from './tables.js';

export const enqueue = (sql, type, ids) =>
  inBatches(ids, (batch) =>
    sql.run('INSERT OR REPLACE INTO sync_queue (type, id) SELECT ?, value FROM json_each(?)', type, batch),
  );

export const dequeue = (sql, type, ids) =>
  inBatches(ids, (batch) =>
    sql.run('DELETE FROM sync_queue WHERE type = ? AND id IN (SELECT value FROM json_each(?))', type, batch),
  );

export async function enqueueEverything(sql) {
  for (const [type, { table }] of Object.entries(TABLES)) {
    await sql.run(`INSERT OR REPLACE INTO sync_queue (type, id) SELECT ?, id FROM ${table}`, type);
  }
}

async function withRecords(sql, entries) {
  const versions = {};
  for (const type of new Set(entries.map((entry) => entry.type))) {
    const ids = entries.filter((entry) => entry.type === type).map((entry) => entry.id);
    versions[type] = await storedVersions(sql, type, ids);
  }
  return entries.map(({ id, ...entry }) => ({ ...entry, record: versions[entry.type].get(id) }));
}

/** `[{type, record}]`, oldest first. */
export const queuedChanges = async (sql, limit) =>
  withRecords(
    sql,
    await sql.all('SELECT type, id FROM sync_queue WHERE refusal IS NULL ORDER BY rowid LIMIT ?', limit),
  );

export const refusedChanges = async (sql, limit) =>
  withRecords(sql, await sql.all('SELECT type, id, refusal FROM sync_queue WHERE refusal IS NOT NULL LIMIT ?', limit));

/** An edit made since the refused version was sent stays in line. */
export const markRefused = (sql, { type, record }, reason) =>
  sql.run(
    `UPDATE sync_queue SET refusal = ?
     WHERE type = ? AND id = (SELECT id FROM ${TABLES[type].table} WHERE id = ? AND updated_at = ?)`,
    reason,
    type,
    record.id,
    record.updatedAt,
  );

export const retryRefused = (sql) =>
  sql.exec('UPDATE sync_queue SET refusal = NULL WHERE refusal IS NOT NULL; UPDATE photos SET refusal = NULL');

export const countQueue = async (sql) =>
  (await sql.all('SELECT count(*) - count(refusal) AS waiting, count(refusal) AS refused FROM sync_queue'))[0];
