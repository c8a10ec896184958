import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { listTallies } from '../database/catalogueQueries.js';
import { readDeviceState, writeDeviceState } from '../database/deviceState.js';
import { openDatabase } from '../database/openDatabase.js';
import { selectRecords } from '../database/records.js';
import { createScheduler } from '../sync/scheduler.js';
import { backupChanged, backupSlice } from './backupSlice.js';
import { catalogueSlice, RESIDENT_TYPES, selectShop } from './catalogueSlice.js';
import { dataErased, recordsStored } from './events.js';
import { openListsReducer } from './openListsSlice.js';
import { preferencesSet, preferencesSlice } from './preferencesSlice.js';
import { revisionsSlice } from './revisionsSlice.js';
import { syncOnce } from './syncThunks.js';

const slices = combineReducers({
  backup: backupSlice.reducer,
  catalogue: catalogueSlice.reducer,
  openLists: openListsReducer,
  preferences: preferencesSlice.reducer,
  revisions: revisionsSlice.reducer,
});

function createStore(context) {
  const scheduler = createScheduler((shouldYield) => store.dispatch(syncOnce(shouldYield)));
  const store = configureStore({
    reducer: (state, action) => slices(dataErased.match(action) ? undefined : state, action),
    // Both checks walk every item of every open list on each action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...context, scheduler } },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  return store;
}

async function readResidents(sql) {
  const changes = [];
  for (const type of RESIDENT_TYPES) {
    for (const record of await selectRecords(sql, type)) changes.push({ type, record });
  }
  return { changes, tallies: await listTallies(sql) };
}

/** Opens the database and gives a store that holds what the first screen needs: no item and no invoice. */
export async function launchStore(services) {
  // The shop must open even when the phone cannot give these back.
  const optional = (storage) => storage.read().catch(services.reportFault);
  const [database, session, preferences] = await Promise.all([
    services.connectDatabase().then(openDatabase),
    optional(services.session),
    optional(services.preferences),
  ]);
  const device = await database.read(readDeviceState);
  const deviceId = device.deviceId ?? services.newId();
  if (!device.deviceId) await database.transaction((sql) => writeDeviceState(sql, { deviceId }));

  const store = createStore({ services, database, deviceId });
  store.dispatch(recordsStored(await database.read(readResidents)));
  store.dispatch(preferencesSet(preferences));
  // iOS keeps the token through a reinstall, so it counts only beside its own account's data.
  const isSignedIn = Boolean(session) && session.ownerId === device.ownerId;
  store.dispatch(
    backupChanged({
      isSignedIn,
      email: device.email ?? null,
      lastBackupAt: device.lastBackupAt ?? null,
      deletionAsked: Boolean(device.deletionAsked),
      isAwaitingBackup: isSignedIn && Boolean(device.joining) && !selectShop(store.getState()),
    }),
  );
  return store;
}
