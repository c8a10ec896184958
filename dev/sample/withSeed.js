import { readDeviceState, writeDeviceState } from '../../src/database/deviceState.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import { recordPhoto } from '../../src/database/photoLedger.js';
import { createWriter } from '../../src/database/writer.js';

async function insertSeed(sql, { records, photos = {} }, { newId, now, photoFiles }) {
  const deviceId = newId();
  const { save } = createWriter(sql, { deviceId, now: now() });
  await writeDeviceState(sql, { deviceId });
  for (const [type, ofType] of Object.entries(records)) {
    await save(type, type === 'SeriesHolder' ? ofType.map((holder) => ({ holderId: deviceId, ...holder })) : ofType);
  }
  for (const [hash, base64] of Object.entries(photos)) {
    await photoFiles.write(
      hash,
      Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
    );
    await recordPhoto(sql, { hash, addedAt: now() });
  }
}

/** Seeds a new database through the app's write path. `loadSeed()` returns `{records, photos}`, with photos as base64 by hash. */
export const withSeed = (services, loadSeed) => ({
  ...services,
  async connectDatabase() {
    const connection = await services.connectDatabase();
    const database = await openDatabase(connection);
    if (!(await database.read(readDeviceState)).deviceId) {
      const seed = await loadSeed();
      await database.transaction((sql) => insertSeed(sql, seed, services));
    }
    return connection;
  },
});
