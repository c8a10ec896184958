import { accountQueries } from './accounts.js';
import { codeQueries } from './codes.js';
import { openDatabase } from './database.js';
import { migrate } from './migrate.js';
import { photoQueries } from './photos.js';
import { recordQueries } from './records.js';

/** Migrates the database at `url` and gives the store that createApi takes. */
export async function openPostgresStore(url) {
  await migrate(url);
  const database = openDatabase(url);
  return {
    ...codeQueries(database),
    ...accountQueries(database),
    ...recordQueries(database),
    ...photoQueries(database),
    ping: () => database.query('SELECT 1'),
    close: database.close,
  };
}
