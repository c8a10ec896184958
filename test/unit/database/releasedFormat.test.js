import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { selectLists, selectShop } from '../../../src/store/catalogueSlice.js';
import { lookUpInvoices } from '../../../src/store/invoiceThunks.js';
import { lookUpCode } from '../../../src/store/itemThunks.js';
import { TestDevice } from '../../support/TestDevice.js';

// Written by release 1.0.0. Add a new fixture for a new schema version; never regenerate this one.
const FIXTURE_URL = new URL('../../fixtures/sqlite-1.db', import.meta.url);

const openFixture = async () => TestDevice.create({ databaseBytes: await readFile(FIXTURE_URL) });

test('version 1: loads the shop profile', async () => {
  assert.equal(selectShop((await openFixture()).getState()).name, 'Asha Stores');
});

test('version 1: loads the price list with its item count', async () => {
  const [list] = selectLists((await openFixture()).getState());
  assert.deepEqual([list.name, list.itemCount], ['Retail', 2]);
});

test('version 1: finds an item by code', async () => {
  const [item] = await (await openFixture()).dispatch(lookUpCode('0012345678905'));
  assert.deepEqual([item.name, item.sellPrice, item.weight, item.discountValue], ['तूर दाल', 8450, 500, 10]);
});

test('version 1: lists invoices of every status', async () => {
  const { invoices } = await (await openFixture()).dispatch(lookUpInvoices('', null, 10));
  const summaries = invoices.map((invoice) => `${invoice.status} ${invoice.number} ${invoice.total}`);
  assert.deepEqual(summaries, ['draft null 2100', 'cancelled INV-0002 2100', 'issued INV-0001 2100']);
});

test('version 1: continues the invoice numbers', async () => {
  assert.equal((await (await openFixture()).issueInvoice()).number, 'INV-0003');
});

test('version 1: preserves the sync queue', async () => {
  assert.equal(await (await openFixture()).countPendingChanges(), 11);
});
