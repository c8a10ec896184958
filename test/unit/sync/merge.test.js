import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectLists } from '../../../src/store/catalogueSlice.js';
import { undoChanges } from '../../../src/store/commit.js';
import { deleteItems, lookUpRepeatedCodes, saveItem } from '../../../src/store/itemThunks.js';
import { deleteList } from '../../../src/store/listThunks.js';
import { keepPhoto } from '../../../src/store/photoThunks.js';
import { createDevicePair, syncDevices } from './devicePair.js';

test('the later edit wins even when it is pushed first', async () => {
  const { deviceA, deviceB, item } = await createDevicePair();
  deviceA.time += 1000;
  deviceB.time += 2000;
  await deviceA.dispatch(saveItem(item, { sellPrice: 100 }));
  await deviceB.dispatch(saveItem(item, { sellPrice: 200 }));
  await syncDevices(deviceB, deviceA);
  assert.equal((await deviceA.readRecord('Item', item.id)).sellPrice, 200);
});

test('an edit from a device with a slow clock is not reverted', async () => {
  const { deviceA, deviceB, item } = await createDevicePair();
  deviceB.time -= 86_400_000;
  await deviceB.dispatch(saveItem(item, { sellPrice: 200 }));
  await syncDevices(deviceB, deviceA);
  assert.equal((await deviceA.readRecord('Item', item.id)).sellPrice, 200);
});

test('an edit made during a push is also pushed', async () => {
  const { deviceA, deviceB, item } = await createDevicePair();
  await deviceA.dispatch(saveItem(item, { sellPrice: 100 }));
  deviceA.network.onResponse = async ({ url }) => {
    if (url !== '/sync/push') return;
    deviceA.network.onResponse = null;
    await deviceA.dispatch(saveItem(item, { sellPrice: 200 }));
  };
  await syncDevices(deviceA, deviceB);
  assert.equal((await deviceB.readRecord('Item', item.id)).sellPrice, 200);
});

test('a deleted record is purged from both devices after sync', async () => {
  const { deviceA, deviceB, item } = await createDevicePair();
  await deviceA.dispatch(deleteItems([item.id]));
  await syncDevices(deviceA, deviceB);
  for (const device of [deviceA, deviceB]) {
    assert.deepEqual(await device.connection.getAllAsync('SELECT id FROM items', []), []);
  }
});

test('undoing a purged delete restores the record on the other device', async () => {
  const { deviceA, deviceB, item } = await createDevicePair();
  const { changes } = await deviceA.dispatch(deleteItems([item.id]));
  await syncDevices(deviceA, deviceB);
  await deviceA.dispatch(undoChanges(changes));
  await syncDevices(deviceA, deviceB);
  assert.deepEqual(await deviceB.readSortedValues('Item', 'name'), ['Soap']);
});

test('unknown fields survive an edit on another device', async () => {
  const { deviceA, deviceB, item } = await createDevicePair();
  await deviceA.dispatch(saveItem(item, { futureField: 7 }));
  await syncDevices(deviceA, deviceB);
  await deviceB.dispatch(saveItem(item, { sellPrice: 200 }));
  await syncDevices(deviceB, deviceA);
  const { futureField, sellPrice } = await deviceA.readRecord('Item', item.id);
  assert.deepEqual([futureField, sellPrice], [7, 200]);
});

test('equal codes from two devices are both kept and reported', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.addItem({ code: '42' });
  await deviceB.addItem({ code: '42' });
  await syncDevices(deviceA, deviceB);
  assert.deepEqual(await deviceB.dispatch(lookUpRepeatedCodes(deviceB.listId)), new Set(['42']));
});

test('an item added to a concurrently deleted list stays reachable', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.dispatch(deleteList(deviceA.listId));
  await deviceB.addItem({ name: 'Salt' });
  await syncDevices(deviceA, deviceB);
  const [list] = selectLists(deviceB.getState());
  assert.deepEqual([list.name, list.itemCount], [null, 1]);
});

test('a photo is transferred to the other device', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  const photoHash = await deviceA.dispatch(keepPhoto('photo'));
  await deviceA.addItem({ photoHash });
  await syncDevices(deviceA, deviceB);
  assert.deepEqual(
    await deviceB.services.photoFiles.read(photoHash),
    await deviceA.services.photoFiles.read(photoHash),
  );
});

test('a photo upload does not modify its item', async () => {
  const { deviceA } = await createDevicePair();
  const item = await deviceA.addItem({ photoHash: await deviceA.dispatch(keepPhoto('photo')) });
  deviceA.time += 1000;
  await deviceA.runSync();
  assert.deepEqual(await deviceA.readRecord('Item', item.id), item);
});
