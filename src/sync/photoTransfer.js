import { missingPhotos, recordPhoto, settleUpload, unsentPhotos } from '../database/photoLedger.js';

async function upload({ server, photoFiles }, { hash, itemId }) {
  const bytes = await photoFiles.read(hash);
  if (!bytes) return { refusal: 'The photo is no longer on this phone.' };
  try {
    return { remoteUrl: await server.uploadPhoto(itemId ?? 'logo', bytes) };
  } catch (error) {
    if (error.refusesContent) return { refusal: error.message };
    throw error;
  }
}

/** Stops between photos once `shouldYield()` holds, so that a price change never waits behind a long transfer. */
export async function transferPhotos(context) {
  const { database, server, photoFiles, now, shouldYield, onPhoto } = context;
  let count = 0;

  for (const photo of await database.read(unsentPhotos)) {
    if (shouldYield()) return;
    if (photo.refusal) continue;
    const outcome = await upload(context, photo);
    await database.transaction((sql) => settleUpload(sql, photo.hash, outcome));
    onPhoto((count += 1));
  }

  for (const hash of await database.read(missingPhotos)) {
    if (shouldYield()) return;
    const download = await server.downloadPhoto(hash);
    // The phone that took the photo may not have sent it yet.
    if (!download) continue;
    await photoFiles.write(hash, download.bytes);
    await database.transaction((sql) => recordPhoto(sql, { hash, addedAt: now(), remoteUrl: download.url }));
    onPhoto((count += 1));
  }
}
