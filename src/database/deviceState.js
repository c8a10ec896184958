// What this phone alone knows: its id, whose data it holds, and how far sync has come. It sits in the database so
// that it changes in the same transaction as the records. docs/architecture.md lists the keys.

export async function readDeviceState(sql) {
  const rows = await sql.all('SELECT key, value FROM device_state');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export const writeDeviceState = (sql, values) =>
  sql.run(
    'INSERT OR REPLACE INTO device_state (key, value) SELECT value ->> 0, value -> 1 FROM json_each(?)',
    JSON.stringify(Object.entries(values)),
  );
