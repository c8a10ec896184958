import initSqlJs from 'sql.js';

/** Returns an in-memory SQLite connection with expo-sqlite's async methods. `fileBytes` is an optional database file. */
export async function openSqliteConnection(fileBytes) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    async getAllAsync(query, params) {
      const rows = [];
      database.each(query, params, (row) => rows.push(row));
      return rows;
    },
    async runAsync(query, params) {
      database.run(query, params);
    },
    async execAsync(script) {
      database.exec(script);
    },
    serializeAsync: async () => database.export(),
    closeAsync: async () => database.close(),
  };
}
