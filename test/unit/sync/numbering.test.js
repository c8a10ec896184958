import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lookUpInvoices, saveDraft } from '../../../src/store/invoiceThunks.js';
import { chooseOwnSeries, lookUpNextNumber, takeOverSeries } from '../../../src/store/numberingThunks.js';
import { changeShop } from '../../../src/store/shopThunks.js';
import { syncOnce } from '../../../src/store/syncThunks.js';
import { dropMessagesTo } from '../../support/testNetwork.js';
import { createDevicePair, syncDevices } from './devicePair.js';

async function createPairAfterInvoice7() {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.dispatch(changeShop({ nextInvoiceNo: 7 }));
  await deviceA.issueInvoice();
  await syncDevices(deviceA, deviceB);
  return { deviceA, deviceB };
}

test('a push with a lost response results in one invoice', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await deviceA.issueInvoice();
  deviceA.network.onResponse = dropMessagesTo('/sync/push');
  assert.equal(await deviceA.dispatch(syncOnce()), false);
  deviceA.network.onResponse = null;
  await syncDevices(deviceA, deviceB);
  assert.deepEqual(await deviceB.readSortedValues('Invoice', 'number'), ['INV-0001']);
});

test('a second device cannot issue before it selects a series', async () => {
  const { deviceB } = await createDevicePair();
  await assert.rejects(deviceB.issueInvoice(), { code: 'errors.seriesMoved' });
});

test('two offline devices issue different numbers', async () => {
  const { deviceA, deviceB } = await createPairAfterInvoice7();
  await deviceB.dispatch(chooseOwnSeries());
  await deviceA.issueInvoice();
  await deviceB.issueInvoice();
  await syncDevices(deviceA, deviceB, deviceA);
  assert.deepEqual(await deviceA.readSortedValues('Invoice', 'number'), ['INV-0007', 'INV-0008', 'INV-B-0001']);
});

test('a replacement device continues with the next number', async () => {
  const { deviceB } = await createPairAfterInvoice7();
  await deviceB.dispatch(takeOverSeries());
  assert.equal((await deviceB.issueInvoice()).number, 'INV-0008');
});

test('a replaced device loses the main series after sync', async () => {
  const { deviceA, deviceB } = await createPairAfterInvoice7();
  await deviceB.dispatch(takeOverSeries());
  await syncDevices(deviceB, deviceA);
  assert.equal(await deviceA.dispatch(lookUpNextNumber()), null);
});

test('invoices with a duplicate number are both kept and flagged', async () => {
  const { deviceA, deviceB } = await createPairAfterInvoice7();
  await deviceB.dispatch(takeOverSeries());
  await deviceA.issueInvoice();
  await deviceB.issueInvoice();
  await syncDevices(deviceA, deviceB);
  const { invoices } = await deviceB.dispatch(lookUpInvoices('INV-0008', null, 10));
  const flags = invoices.map((invoice) => Boolean(invoice.sharesNumber));
  assert.deepEqual(flags, [true, true]);
});

test('a stale draft cannot overwrite the issued invoice', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  const draft = deviceA.buildDraft();
  await deviceA.dispatch(saveDraft(draft, {}));
  await syncDevices(deviceA, deviceB);
  const invoice = await deviceA.issueInvoice(draft);
  deviceB.time += 60_000;
  await deviceB.dispatch(saveDraft(draft, { notes: 'Stale edit' }));

  await syncDevices(deviceA, deviceB, deviceA);

  assert.equal((await deviceA.readRecord('Invoice', invoice.id)).status, 'issued');
});
