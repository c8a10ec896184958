import { RuleError } from '@rateleaf/core/RuleError.js';
import { MIGRATIONS } from './migrations/index.js';

// A transaction in expo-sqlite captures any other query on the connection, so all work waits in one queue.
function serialise(connection) {
  const sql = {
    all: (query, ...params) => connection.getAllAsync(query, params),
    run: (query, ...params) => connection.runAsync(query, params),
    exec: (script) => connection.execAsync(script),
  };
  let last = Promise.resolve();

  function read(work) {
    const result = last.then(() => work(sql));
    last = result.catch(() => {});
    return result;
  }

  const transaction = (work) =>
    read(async () => {
      await sql.exec('BEGIN IMMEDIATE');
      try {
        const result = await work(sql);
        await sql.exec('COMMIT');
        return result;
      } catch (error) {
        // After some faults, such as a full disk, SQLite has rolled back already.
        await sql.exec('ROLLBACK').catch(() => {});
        throw error;
      }
    });

  return { read, transaction };
}

/** Brings an expo-sqlite connection up to date. Gives `read(work)` and `transaction(work)`; `work` receives `sql`. */
export async function openDatabase(connection) {
  const [{ user_version: version }] = await connection.getAllAsync('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) throw new RuleError('errors.newerData');
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA cache_size = -16000');

  const database = serialise(connection);
  for (let next = version; next < MIGRATIONS.length; next += 1) {
    await database.transaction((sql) => sql.exec(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`));
  }
  return database;
}
