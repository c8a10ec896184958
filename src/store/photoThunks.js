import { dropUnusedPhotos, recordPhoto } from '../database/photoLedger.js';

// Time for an editor to be saved or a deletion undone before a photo counts as unused.
const GRACE_MS = 24 * 60 * 60 * 1000;

/** Stores a picked or taken picture as a 1024 px JPEG, and gives the hash by which records name it. */
export const keepPhoto =
  (uri) =>
  async (dispatch, getState, { services, database }) => {
    const { hash, bytes } = await services.images.toStoredPhoto(uri);
    await services.photoFiles.write(hash, bytes);
    await database.transaction((sql) => recordPhoto(sql, { hash, addedAt: services.now() }));
    return hash;
  };

export const sweepPhotos =
  () =>
  async (dispatch, getState, { services, database }) => {
    const unused = await database.transaction((sql) => dropUnusedPhotos(sql, services.now() - GRACE_MS));
    for (const hash of unused) await services.photoFiles.remove(hash);
  };
