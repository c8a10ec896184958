import { TABLES } from './tables.js';

/** Leaves only the phone's id. */
export async function eraseDatabase(database) {
  const tables = [
    ...Object.values(TABLES).map(({ table }) => table),
    'list_tallies',
    'invoice_tally',
    'sync_queue',
    'photos',
  ];
  const script = tables.map((table) => `DELETE FROM ${table};`).join('');
  await database.transaction((sql) => sql.exec(`${script} DELETE FROM device_state WHERE key <> 'deviceId'`));
  // Deleted rows stay readable in the file until it is rewritten.
  await database.read((sql) => sql.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'));
}
