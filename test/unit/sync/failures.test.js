import assert from 'node:assert/strict';
import { test } from 'node:test';
import { putRecords } from '../../../src/database/records.js';
import { createApiClient } from '../../../src/services/apiClient.js';
import { lookUp } from '../../../src/store/commit.js';
import { keepPhoto } from '../../../src/store/photoThunks.js';
import { lookUpBacklog, syncOnce } from '../../../src/store/syncThunks.js';
import { dropMessagesTo } from '../../support/testNetwork.js';
import { createDevicePair, syncDevices } from './devicePair.js';

test('a network failure sets status offline and keeps the queue', async () => {
  const { deviceA } = await createDevicePair();
  await deviceA.addItem();
  deviceA.network.onRequest = dropMessagesTo('/');
  await deviceA.dispatch(syncOnce());
  assert.equal(deviceA.getState().backup.status, 'offline');
  assert.equal(await deviceA.countPendingChanges(), 1);
});

test('a 500 sets status error and keeps the queue', async () => {
  const { backend, deviceA } = await createDevicePair();
  await deviceA.addItem();
  backend.failWith(500);
  await deviceA.dispatch(syncOnce());
  assert.equal(deviceA.getState().backup.status, 'error');
  assert.equal(await deviceA.countPendingChanges(), 1);
});

test('a 401 ends the session and keeps local data', async () => {
  const { backend, deviceA, item } = await createDevicePair();
  backend.failWith(401);
  await deviceA.dispatch(syncOnce());
  assert.equal(await deviceA.services.session.read(), null);
  assert.deepEqual(await deviceA.readRecords('Item'), [item]);
});

test('a rejected record does not block the rest of its batch', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  const invalidItem = { ...(await deviceA.addItem({ name: 'Invalid' })), sellPrice: -1 };
  await deviceA.dispatch(lookUp((sql) => putRecords(sql, 'Item', [invalidItem])));
  await deviceA.addItem({ name: 'Salt' });

  await syncDevices(deviceA, deviceB);

  assert.deepEqual(await deviceB.readSortedValues('Item', 'name'), ['Salt', 'Soap']);
  assert.equal((await deviceA.dispatch(lookUpBacklog())).refusals[0].record.name, 'Invalid');
});

test('an unfinished photo upload counts as pending', async () => {
  const { deviceA } = await createDevicePair();
  await deviceA.addItem({ photoHash: await deviceA.dispatch(keepPhoto('photo')) });
  deviceA.network.onRequest = dropMessagesTo('/media');
  await deviceA.dispatch(syncOnce());
  assert.equal(await deviceA.countPendingChanges(), 1);
});

test('a 200 from a captive portal is treated as unreachable', async () => {
  const adapter = async () => ({ status: 200, headers: {}, data: '<html>Sign in to Wi-Fi</html>' });
  const client = createApiClient('http://backend.test', { adapter }).signedIn('token');
  await assert.rejects(client.deleteAccount(), { reason: 'unreachable' });
});

test('requests have a 15 s timeout', async () => {
  const { deviceA } = await createDevicePair();
  const timeouts = new Set();
  deviceA.network.onRequest = (config) => timeouts.add(config.timeout);
  await deviceA.runSync();
  assert.deepEqual(timeouts, new Set([15_000]));
});
