import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteMyData, signOut } from '../../../src/store/accountThunks.js';
import { selectShop } from '../../../src/store/catalogueSlice.js';
import { saveItem } from '../../../src/store/itemThunks.js';
import { changeShop } from '../../../src/store/shopThunks.js';
import { restoreBackup, syncOnce } from '../../../src/store/syncThunks.js';
import { TestDevice } from '../../support/TestDevice.js';
import { dropMessagesTo } from '../../support/testNetwork.js';
import { createDevicePair, EMAIL, syncDevices } from './devicePair.js';

const getScheduler = (device) => device.dispatch((dispatch, getState, { scheduler }) => scheduler);

test('data created without an account is merged at sign-in', async () => {
  const { backend, deviceA } = await createDevicePair();
  const newDevice = await TestDevice.createWithShop({ backend });
  await newDevice.addItem({ name: 'Salt' });
  await newDevice.signIn(EMAIL);
  await syncDevices(newDevice, deviceA);
  assert.deepEqual(await deviceA.readSortedValues('Item', 'name'), ['Salt', 'Soap']);
});

test('the backed-up shop profile wins over a newer local one at sign-in', async () => {
  const { backend } = await createDevicePair();
  const newDevice = await TestDevice.createWithShop({ backend });
  newDevice.time += 60_000;
  await newDevice.dispatch(changeShop({ name: 'Temporary name' }));
  await newDevice.signIn(EMAIL);
  await newDevice.runSync();
  assert.equal(selectShop(newDevice.getState()).name, 'Asha Stores');
});

test('sign-in detects local data of another account', async () => {
  const { deviceA } = await createDevicePair();
  await deviceA.dispatch(signOut());
  assert.equal((await deviceA.verifyEmail('other@shop.test')).holdsOtherAccount, true);
  assert.equal((await deviceA.verifyEmail(EMAIL)).holdsOtherAccount, false);
});

test('restore keeps a newer local edit', async (context) => {
  const { deviceA, item } = await createDevicePair();
  context.after(() => getScheduler(deviceA).stop());
  await deviceA.dispatch(saveItem(item, { sellPrice: 300 }));
  assert.equal(await deviceA.dispatch(restoreBackup()), true);
  assert.equal((await deviceA.readRecord('Item', item.id)).sellPrice, 300);
});

test('deleteMyData leaves no record text in the database file', async () => {
  const { deviceA } = await createDevicePair();
  await deviceA.dispatch(deleteMyData());
  const fileText = Buffer.from(await deviceA.connection.serializeAsync()).toString('latin1');
  assert.doesNotMatch(fileText, /Asha|Soap|shop\.test/i);
});

test('deleteMyData completes at the next sync after a lost response', async (context) => {
  const { deviceA } = await createDevicePair();
  context.after(() => getScheduler(deviceA).stop());
  deviceA.network.onResponse = dropMessagesTo('/account');
  await assert.rejects(deviceA.dispatch(deleteMyData()), { reason: 'unreachable' });
  await getScheduler(deviceA).runNow();
  assert.deepEqual(await deviceA.readRecords('Item'), []);
});

test('deleteMyData deletes nothing while offline', async (context) => {
  const { deviceA, item } = await createDevicePair();
  context.after(() => getScheduler(deviceA).stop());
  deviceA.network.onRequest = dropMessagesTo('/');
  await assert.rejects(deviceA.dispatch(deleteMyData()), { reason: 'unreachable' });
  assert.deepEqual(await deviceA.readRecords('Item'), [item]);
});

test('another device of a deleted account uploads nothing', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.dispatch(deleteMyData());
  await deviceA.signIn(EMAIL);
  await deviceB.addItem();

  await deviceB.dispatch(syncOnce());
  await deviceA.runSync();

  assert.equal(deviceB.getState().backup.lapse, 'account_deleted');
  assert.deepEqual(await deviceA.readRecords('Item'), []);
});
