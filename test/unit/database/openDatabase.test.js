import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDeviceState, writeDeviceState } from '../../../src/database/deviceState.js';
import { openDatabase } from '../../../src/database/openDatabase.js';
import { openSqliteConnection } from '../../support/sqliteConnection.js';

test('a failed transaction does not affect a concurrent one', async () => {
  const database = await openDatabase(await openSqliteConnection());
  const failingTransaction = database.transaction(async (sql) => {
    await writeDeviceState(sql, { first: 1 });
    throw new Error('disk full');
  });
  const concurrentTransaction = database.transaction((sql) => writeDeviceState(sql, { second: 2 }));

  await assert.rejects(failingTransaction, /disk full/);
  await concurrentTransaction;
  assert.deepEqual(await database.read(readDeviceState), { second: 2 });
});

test('rejects a newer schema version without modifying the file', async () => {
  const connection = await openSqliteConnection();
  await connection.execAsync('CREATE TABLE future (id); PRAGMA user_version = 99');
  const originalBytes = await connection.serializeAsync();

  await assert.rejects(openDatabase(connection), { code: 'errors.newerData' });
  assert.deepEqual(await connection.serializeAsync(), originalBytes);
});

test('rejects a corrupt file', async () => {
  const connection = await openSqliteConnection(new Uint8Array(4096).fill(7));
  await assert.rejects(openDatabase(connection), /not a database/);
});
