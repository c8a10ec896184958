import { readDeviceState, writeDeviceState } from '../../src/database/deviceState.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import { recordPhoto } from '../../src/database/photoLedger.js';
import { createWriter } from '../../src/database/writer.js';

async function plant(sql, { records, photos = {} }, { newId, now, photoFiles }) {
  const deviceId = newId();
  const { save } = createWriter(sql, { deviceId, now: now() });
  await writeDeviceState(sql, { deviceId });
  for (const [type, ofType] of Object.entries(records)) {
    await save(type, type === 'SeriesHolder' ? ofType.map((holder) => ({ holderId: deviceId, ...holder })) : ofType);
  }
  for (const [hash, bytes] of Object.entries(photos)) {
    await photoFiles.write(hash, Uint8Array.from(bytes));
    await recordPhoto(sql, { hash, addedAt: now() });
  }
}

/** Fills a new database, through the app's own write path, with what `loadSeed()` gives: `{records, photos}`. */
export const withSeed = (services, loadSeed) => ({
  ...services,
  async connectDatabase() {
    const connection = await services.connectDatabase();
    const database = await openDatabase(connection);
    if (!(await database.read(readDeviceState)).deviceId) {
      const seed = await loadSeed();
      await database.transaction((sql) => plant(sql, seed, services));
    }
    return connection;
  },
});
