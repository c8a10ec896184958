import { TABLES } from './tables.js';

const ROWS_PER_STATEMENT = 1000;

/** Calls `work(json, rowsDone)` for each batch. One statement over `json_each(?)` is many times quicker than one a row. */
export async function inBatches(values, work, toRow = (value) => value) {
  for (let start = 0; start < values.length; start += ROWS_PER_STATEMENT) {
    const batch = values.slice(start, start + ROWS_PER_STATEMENT);
    await work(JSON.stringify(batch.map(toRow)), start + batch.length);
  }
}

export const parseRows = (rows) => rows.map((row) => JSON.parse(row.data));

/** The records of a type that `clause`, a piece of SQL from WHERE on, selects. */
export const selectRecords = async (sql, type, clause = 'WHERE deleted = 0', ...params) =>
  parseRows(await sql.all(`SELECT data FROM ${TABLES[type].table} ${clause}`, ...params));

/** A map by id, deleted records included. */
export async function storedVersions(sql, type, ids) {
  const found = new Map();
  await inBatches(ids, async (batch) => {
    const records = await selectRecords(sql, type, 'WHERE id IN (SELECT value FROM json_each(?))', batch);
    for (const record of records) found.set(record.id, record);
  });
  return found;
}

export const findRecords = async (sql, type, ids) =>
  [...(await storedVersions(sql, type, ids)).values()].filter((record) => !record.deleted);

export const findRecord = async (sql, type, id) => (await findRecords(sql, type, [id]))[0] ?? null;

export function putRecords(sql, type, records, onProgress) {
  const { table, columns } = TABLES[type];
  const names = ['id', 'updated_at', 'deleted', ...Object.keys(columns), 'data'];
  const derivations = Object.values(columns);
  const upsert = `
    INSERT INTO ${table} (${names}) SELECT ${names.map((_, index) => `value ->> ${index}`)} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${names.slice(1).map((name) => `${name} = excluded.${name}`)}`;
  const toRow = (record) => [
    record.id,
    record.updatedAt,
    record.deleted ? 1 : 0,
    ...derivations.map((derive) => (record.deleted ? null : derive(record))),
    JSON.stringify(record),
  ];
  return inBatches(
    records,
    async (batch, done) => {
      await sql.run(upsert, batch);
      onProgress?.(done / records.length);
    },
    toRow,
  );
}

export const purgeRecords = (sql, type, ids) =>
  inBatches(ids, (batch) =>
    sql.run(`DELETE FROM ${TABLES[type].table} WHERE deleted = 1 AND id IN (SELECT value FROM json_each(?))`, batch),
  );
