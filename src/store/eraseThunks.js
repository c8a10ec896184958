import { eraseDatabase } from '../database/erase.js';
import { dataErased } from './events.js';

/** The token goes last: if the app is closed halfway through deleting an account, the next sync finishes the job. */
export const erasePhone =
  () =>
  async (dispatch, getState, { services, database }) => {
    await services.photoFiles.clear();
    await services.outbox.clear();
    await services.preferences.clear();
    await eraseDatabase(database);
    await services.session.clear();
    dispatch(dataErased());
  };
