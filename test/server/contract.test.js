import { describe } from 'node:test';
import { openPostgresStore } from '@rateleaf/server/postgres/openPostgresStore.js';
import { createMemoryStore } from '../../dev/server/memoryStore.js';
import { createThrowawayDatabase } from '../support/postgres.js';
import { accountsContract } from './contract/accounts.js';
import { badInputContract } from './contract/badInput.js';
import { codesContract } from './contract/codes.js';
import { photosContract } from './contract/photos.js';
import { pullContract } from './contract/pull.js';
import { pushContract } from './contract/push.js';
import { listenForTest } from './support/listenForTest.js';

const CONTRACTS = {
  'sign-in codes': codesContract,
  accounts: accountsContract,
  push: pushContract,
  pull: pullContract,
  photos: photosContract,
  'bad input': badInputContract,
};

async function openThrowawayStore() {
  const database = await createThrowawayDatabase();
  const store = await openPostgresStore(database.url);
  return { ...store, close: () => store.close().then(database.drop) };
}

for (const [storeName, openStore] of Object.entries({ memory: createMemoryStore, PostgreSQL: openThrowawayStore })) {
  const start = async (t, options) => listenForTest(t, { store: await openStore(), ...options });
  for (const [topic, contract] of Object.entries(CONTRACTS))
    describe(`${topic}, in ${storeName}`, () => contract(start));
}
