import { readDeviceState, writeDeviceState } from '../database/deviceState.js';
import { forgetUploads } from '../database/photoLedger.js';
import { enqueueEverything } from '../database/syncQueue.js';
import { backupChanged, selectBackup } from './backupSlice.js';
import { selectLists, selectShop } from './catalogueSlice.js';
import { erasePhone } from './eraseThunks.js';
import { endLapsedSession, resumeBackup } from './syncThunks.js';

export const requestCode =
  (email) =>
  (dispatch, getState, { services }) =>
    services.api.requestCode(email);

/** Gives the session without using it yet, because the phone may hold another account's data. */
export const verifyCode =
  (email, code) =>
  async (dispatch, getState, { services, database, deviceId }) => {
    const session = { ...(await services.api.verifyCode({ email, code, deviceId })), email };
    const { ownerId, lastPulledAt } = await database.read(readDeviceState);
    const holdsData = Boolean(selectShop(getState()) || selectLists(getState()).length > 0 || lastPulledAt);
    return { session, holdsOtherAccount: Boolean(ownerId) && ownerId !== session.ownerId && holdsData };
  };

/** Whatever is on the phone becomes this account's. */
export const adoptSession =
  ({ token, ownerId, deviceLetter, email }) =>
  async (dispatch, getState, { services, database }) => {
    await services.session.write({ token, ownerId });
    const { joining, lastBackupAt } = await database.transaction(async (sql) => {
      if ((await readDeviceState(sql)).ownerId !== ownerId) {
        await enqueueEverything(sql);
        await forgetUploads(sql);
        await writeDeviceState(sql, {
          ownerId,
          joining: true,
          lastPulledAt: 0,
          lastBackupAt: null,
          usesOwnSeries: false,
        });
      }
      await writeDeviceState(sql, { email, deviceLetter, deletionAsked: false });
      return readDeviceState(sql);
    });
    const isAwaitingBackup = joining && !selectShop(getState());
    dispatch(backupChanged({ isSignedIn: true, status: 'idle', lapse: null, email, lastBackupAt, isAwaitingBackup }));
  };

// Signing out has to work offline, and a token that the phone has forgotten is of no use to anyone.
export const revokeSession =
  (session) =>
  (dispatch, getState, { services }) => {
    services.api
      .signedIn(session?.token)
      .signOut()
      .catch(() => {});
  };

export const signOut =
  () =>
  async (dispatch, getState, { services, scheduler }) => {
    const session = await services.session.read();
    await scheduler.stop();
    await services.session.clear();
    dispatch(backupChanged({ isSignedIn: false, isAwaitingBackup: false, status: 'idle' }));
    dispatch(revokeSession(session));
  };

export const deleteMyData =
  () =>
  async (dispatch, getState, { services, database, scheduler }) => {
    if (selectBackup(getState()).isSignedIn) {
      const server = services.api.signedIn((await services.session.read())?.token);
      await scheduler.stop();
      try {
        // Noted first: if the reply is lost, the next sync learns that the account is gone and finishes the job.
        await database.transaction((sql) => writeDeviceState(sql, { deletionAsked: true }));
        dispatch(backupChanged({ deletionAsked: true }));
        await server.deleteAccount();
      } catch (error) {
        dispatch(error.status === 401 ? endLapsedSession(error) : resumeBackup());
        throw error;
      }
    }
    await dispatch(erasePhone());
  };
