// Runs three devices through random histories. SYNC_HISTORIES overrides the history count.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { RECORD_TYPES } from '@rateleaf/core';
import fc from 'fast-check';
import { undoChanges } from '../../../src/store/commit.js';
import { cancelInvoice, saveDraft } from '../../../src/store/invoiceThunks.js';
import { deleteItems, saveItem } from '../../../src/store/itemThunks.js';
import { chooseOwnSeries } from '../../../src/store/numberingThunks.js';
import { syncOnce } from '../../../src/store/syncThunks.js';
import { TestDevice } from '../../support/TestDevice.js';
import { createTestBackend, dropMessagesTo } from '../../support/testNetwork.js';
import { syncDevices } from './devicePair.js';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORIES ?? 200);

async function pickRecord(device, type, seed, status) {
  const records = (await device.readRecords(type)).filter((record) => record.status === status);
  return records[seed % records.length];
}

async function runSyncWithHook(device, hookName, hook) {
  device.network[hookName] = hook;
  await device.dispatch(syncOnce());
  device.network[hookName] = null;
}

/** Dispatches `createAction(item)` for one existing item, and appends the written versions to `log.itemVersions`. */
async function changeItem({ device, seed, log }, createAction) {
  const item = await pickRecord(device, 'Item', seed);
  const { changes = [] } = item ? await device.dispatch(createAction(item)) : {};
  log.itemVersions.push(...changes.map((change) => change.record));
  return changes;
}

const editItem = (step) => changeItem(step, (item) => saveItem(item, { sellPrice: step.seed }));
const deleteItem = (step) => changeItem(step, (item) => deleteItems([item.id]));

const OPERATIONS = {
  editItem,
  deleteItem,
  addItem: async ({ device, log }) => log.itemVersions.push(await device.addItem()),
  async undoSyncedDelete(step) {
    const deletions = await deleteItem(step);
    await step.device.runSync();
    const { changes } = await step.device.dispatch(undoChanges(deletions));
    step.log.itemVersions.push(...changes.map((change) => change.record));
  },
  async editDraft({ device, seed }) {
    const draft = (await pickRecord(device, 'Invoice', seed, 'draft')) ?? device.buildDraft();
    await device.dispatch(saveDraft(draft, { notes: String(seed) }));
  },
  async issueInvoice({ device, seed, log }) {
    log.issuedInvoices.push(await device.issueInvoice(await pickRecord(device, 'Invoice', seed, 'draft')));
  },
  async cancelInvoice({ device, seed }) {
    const invoice = await pickRecord(device, 'Invoice', seed, 'issued');
    if (invoice) await device.dispatch(cancelInvoice(invoice.id));
  },
  skewClock({ device, seed }) {
    device.time += (seed - 500) * 600_000;
  },
  restartApp: ({ device }) => device.restartApp(),
  runSync: ({ device }) => device.runSync(),
  dropPushRequest: ({ device }) => runSyncWithHook(device, 'onRequest', dropMessagesTo('/sync/push')),
  dropPushResponse: ({ device }) => runSyncWithHook(device, 'onResponse', dropMessagesTo('/sync/push')),
  dropPullResponse: ({ device }) => runSyncWithHook(device, 'onResponse', dropMessagesTo('/sync/pull')),
  editDuringSync(step) {
    let responseCount = 0;
    return runSyncWithHook(step.device, 'onResponse', async () => {
      responseCount += 1;
      if (responseCount <= 2) await editItem(step);
    });
  },
};

async function createDevices(backend) {
  const email = `${randomUUID()}@shop.test`;
  let idCount = 0;
  const options = { backend, generateId: () => `id-${(idCount += 1)}` };
  const devices = [
    await TestDevice.createWithShop(options),
    await TestDevice.create(options),
    await TestDevice.create(options),
  ];
  for (const device of devices) {
    device.listId = devices[0].listId;
    await device.signIn(email);
    await device.runSync();
    await device.dispatch(chooseOwnSeries());
  }
  return devices;
}

/** The last-write-wins result, computed without the app's merge function. */
function computeExpectedItems(versions) {
  const sortedVersions = [...versions].sort(
    (left, right) => left.updatedAt - right.updatedAt || left.deviceId.localeCompare(right.deviceId),
  );
  const latestById = new Map(sortedVersions.map((version) => [version.id, version]));
  return new Set([...latestById.values()].filter((version) => !version.deleted));
}

async function assertConverged(devices, log) {
  for (const device of devices) {
    assert.equal(await device.countPendingChanges(), 0);
    for (const type of RECORD_TYPES)
      assert.deepEqual(await device.readRecords(type), await devices[0].readRecords(type));
  }
  assert.deepEqual(new Set(await devices[0].readRecords('Item')), computeExpectedItems(log.itemVersions));

  const storedNumbers = (await devices[0].readSortedValues('Invoice', 'number')).filter(Boolean);
  assert.deepEqual(storedNumbers, log.issuedInvoices.map((invoice) => invoice.number).sort());
  assert.equal(new Set(storedNumbers).size, storedNumbers.length);
}

test(`three devices converge without loss in ${HISTORY_COUNT} histories`, async () => {
  const backend = await createTestBackend();
  const stepArbitrary = fc.record({
    deviceIndex: fc.nat(2),
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    seed: fc.nat(1000),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async (steps) => {
    const devices = await createDevices(backend);
    const log = { itemVersions: [await devices[0].addItem(), await devices[0].addItem()], issuedInvoices: [] };
    await syncDevices(...devices);

    for (const { deviceIndex, operation, seed } of steps) {
      devices[deviceIndex].time += seed % 3;
      await OPERATIONS[operation]({ device: devices[deviceIndex], seed, log });
    }
    await syncDevices(...devices, ...devices);

    await assertConverged(devices, log);
    for (const device of devices) await device.connection.closeAsync();
  });
  await fc.assert(property, { seed: 7, numRuns: HISTORY_COUNT });
});
