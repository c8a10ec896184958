import { readDeviceState, writeDeviceState } from '../database/deviceState.js';
import { missingPhotos, unsentPhotos } from '../database/photoLedger.js';
import { findRecord } from '../database/records.js';
import { countQueue, refusedChanges, retryRefused } from '../database/syncQueue.js';
import { transferPhotos } from '../sync/photoTransfer.js';
import { pullChanges } from '../sync/pull.js';
import { pushChanges } from '../sync/push.js';
import { backupChanged, selectBackup } from './backupSlice.js';
import { applyChanges, lookUp } from './commit.js';
import { erasePhone } from './eraseThunks.js';
import { photosChanged } from './events.js';

const REFUSALS_SHOWN = 20;
// A longer transfer goes on in further passes, so that nothing waits long for a pass to end.
const PHOTOS_PER_PASS = 20;

/** The server no longer takes the token. Local data stays, unless this phone itself asked for the deletion. */
export const endLapsedSession =
  (error) =>
  async (dispatch, getState, { services, database, scheduler }) => {
    scheduler.stop();
    const lapse = error.reason === 'account_deleted' ? 'account_deleted' : 'unauthorised';
    const { deletionAsked } = await database.read(readDeviceState);
    if (lapse === 'account_deleted' && deletionAsked) return dispatch(erasePhone());
    dispatch(backupChanged({ isSignedIn: false, isAwaitingBackup: false, status: 'idle', lapse }));
    return services.session.clear();
  };

/** One pass: pull, push, then photos. Resolves to whether it succeeded. The scheduler decides when it runs. */
export const syncOnce =
  (shouldYield = () => false) =>
  async (dispatch, getState, { services, database, scheduler }) => {
    if (!selectBackup(getState()).isSignedIn) return false;
    dispatch(backupChanged({ status: 'syncing', receivedCount: 0 }));
    try {
      const context = {
        database,
        server: services.api.signedIn((await services.session.read())?.token),
        photoFiles: services.photoFiles,
        now: services.now,
        shouldYield,
        apply: (work) => dispatch(applyChanges(work)),
        onReceived: (count) =>
          dispatch(backupChanged({ receivedCount: selectBackup(getState()).receivedCount + count })),
        onPhoto(count) {
          dispatch(photosChanged());
          if (count === PHOTOS_PER_PASS) scheduler.runNow();
        },
      };
      await pullChanges(context);
      dispatch(backupChanged({ isAwaitingBackup: false }));
      await pushChanges(context);
      await transferPhotos(context);

      const done = { lastBackupAt: services.now(), deletionAsked: false };
      await database.transaction((sql) => writeDeviceState(sql, done));
      dispatch(backupChanged({ status: 'idle', ...done }));
      return true;
    } catch (error) {
      dispatch(backupChanged({ status: error.reason === 'unreachable' ? 'offline' : 'error' }));
      if (error.status === 401) await dispatch(endLapsedSession(error)).catch(services.reportFault);
      else if (error.name !== 'ApiError') services.reportFault(error);
      return false;
    }
  };

/** Starts the scheduler if there is an account, and syncs at once. */
export const resumeBackup =
  () =>
  async (dispatch, getState, { scheduler }) =>
    selectBackup(getState()).isSignedIn && scheduler.start();

export const nudgeBackup =
  () =>
  (dispatch, getState, { scheduler }) =>
    scheduler.runNow();

/** Also offers the server again whatever it refused. */
export const backUpNow =
  () =>
  async (dispatch, getState, { database }) => {
    await database.transaction(retryRefused);
    return dispatch(resumeBackup());
  };

/** Pulls the whole backup again and merges it with what is here. */
export const restoreBackup =
  () =>
  async (dispatch, getState, { database, scheduler }) => {
    await scheduler.stop();
    let restored;
    try {
      await database.transaction((sql) => writeDeviceState(sql, { lastPulledAt: 0 }));
    } finally {
      restored = dispatch(resumeBackup());
    }
    return restored;
  };

export const lookUpBacklog = () =>
  lookUp(async (sql) => {
    const queue = await countQueue(sql);
    const photos = await unsentPhotos(sql);
    const refusedPhotos = photos.filter((photo) => photo.refusal);
    const refusals = await refusedChanges(sql, REFUSALS_SHOWN);
    for (const { hash, itemId, refusal } of refusedPhotos.slice(0, REFUSALS_SHOWN)) {
      refusals.push({
        type: 'Photo',
        record: { id: hash, name: (await findRecord(sql, 'Item', itemId))?.name },
        refusal,
      });
    }
    return {
      pendingCount: queue.waiting + photos.length - refusedPhotos.length,
      refusedCount: queue.refused + refusedPhotos.length,
      missingPhotoCount: (await missingPhotos(sql)).length,
      refusals,
    };
  });
