import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  cancelAndCopy,
  cancelInvoice,
  deleteDraft,
  issueInvoice,
  lookUpCustomers,
  lookUpInvoices,
  repeatInvoice,
  saveDraft,
} from '../../../src/store/invoiceThunks.js';
import { describeInvoice } from '../../../src/documents/invoice/describeInvoice.js';
import { invoiceText } from '../../../src/documents/invoice/invoiceText.js';
import { selectShop } from '../../../src/store/catalogueSlice.js';
import { deleteItems, saveItem } from '../../../src/store/itemThunks.js';
import { changeShop } from '../../../src/store/shopThunks.js';
import { createTestWording } from '../../support/createTestWording.js';
import { TestDevice } from '../../support/TestDevice.js';

async function createIssuedInvoice() {
  const device = await TestDevice.createWithShop();
  const item = await device.addItem();
  const line = { itemId: item.id, name: item.name, unit: 'pc', qty: 1, priceMinor: 2000 };
  const customer = { name: 'Ravi Patil', phone: '99999 00003' };
  return { device, item, invoice: await device.issueInvoice(device.buildDraft({ customer, lines: [line] })) };
}

async function renderInvoice(device, id) {
  const wording = createTestWording(selectShop(device.getState()));
  return invoiceText(describeInvoice(await device.readRecord('Invoice', id), wording));
}

test('issuing replaces the draft with a record under a new id', async () => {
  const device = await TestDevice.createWithShop();
  const draft = device.buildDraft();
  await device.dispatch(saveDraft(draft, {}));
  const invoice = await device.issueInvoice(draft);
  assert.notEqual(invoice.id, draft.id);
  assert.deepEqual(await device.readSortedValues('Invoice', 'id'), [invoice.id]);
});

test('issuing is idempotent for one issuedId', async () => {
  const device = await TestDevice.createWithShop();
  const action = issueInvoice(device.buildDraft(), 'issued-id');
  await Promise.all([device.dispatch(action), device.dispatch(action)]);
  assert.deepEqual(await device.readSortedValues('Invoice', 'number'), ['INV-0001']);
});

test('a rejected invoice consumes no number', async () => {
  const device = await TestDevice.createWithShop();
  await assert.rejects(device.issueInvoice(device.buildDraft({ lines: [] })), { code: 'errors.noLines' });
  assert.equal((await device.issueInvoice()).number, 'INV-0001');
});

test('INV-10000 follows INV-9999', async () => {
  const device = await TestDevice.createWithShop();
  await device.dispatch(changeShop({ nextInvoiceNo: 9999 }));
  assert.equal((await device.issueInvoice()).number, 'INV-9999');
  assert.equal((await device.issueInvoice()).number, 'INV-10000');
});

test('rejects a nextInvoiceNo that is already used', async () => {
  const { device } = await createIssuedInvoice();
  await assert.rejects(device.dispatch(changeShop({ nextInvoiceNo: 1 })), { code: 'errors.numberUsed' });
});

test('the number of a cancelled invoice is not reused', async () => {
  const { device, invoice } = await createIssuedInvoice();
  await device.dispatch(cancelInvoice(invoice.id));
  assert.equal((await device.issueInvoice()).number, 'INV-0002');
});

test('an issued invoice cannot be edited', async () => {
  const { device, invoice } = await createIssuedInvoice();
  await assert.rejects(device.dispatch(saveDraft(invoice, { notes: 'Edited' })), { code: 'errors.invoiceFrozen' });
});

test('an issued invoice cannot be deleted', async () => {
  const { device, invoice } = await createIssuedInvoice();
  await assert.rejects(device.dispatch(deleteDraft(invoice.id)), { code: 'errors.invoiceFrozen' });
});

const LATER_CHANGES = {
  'repricing the item': (item) => saveItem(item, { sellPrice: 9900 }),
  'renaming the item': (item) => saveItem(item, { name: 'Shampoo' }),
  'deleting the item': (item) => deleteItems([item.id]),
  'changing the shop address': () => changeShop({ address: '9 New Road' }),
  'changing the currency': () => changeShop({ currency: 'USD' }),
};
for (const [title, createAction] of Object.entries(LATER_CHANGES)) {
  test(`an issued invoice is unchanged after ${title}`, async () => {
    const { device, item, invoice } = await createIssuedInvoice();
    const expected = await renderInvoice(device, invoice.id);
    await device.dispatch(createAction(item));
    assert.equal(await renderInvoice(device, invoice.id), expected);
  });
}

test('cancelAndCopy keeps the original prices', async () => {
  const { device, item, invoice } = await createIssuedInvoice();
  await device.dispatch(saveItem(item, { sellPrice: 2500 }));
  assert.equal((await device.dispatch(cancelAndCopy(invoice.id))).draft.total, 2000);
});

test('repeatInvoice uses the current prices', async () => {
  const { device, item, invoice } = await createIssuedInvoice();
  await device.dispatch(saveItem(item, { sellPrice: 2500 }));
  assert.equal((await device.dispatch(repeatInvoice(invoice))).draft.total, 2500);
});

test('the last taxPercent is the default after a restart', async () => {
  const device = await TestDevice.createWithShop();
  await device.issueInvoice(device.buildDraft({ taxPercent: 18 }));
  await device.restartApp();
  assert.equal(device.buildDraft().taxPercent, 18);
});

test('a returning customer is stored once', async () => {
  const { device } = await createIssuedInvoice();
  await device.issueInvoice(device.buildDraft({ customer: { name: 'ravi patil', phone: '+91 9999900003' } }));
  assert.equal((await device.readRecords('Customer')).length, 1);
});

test('suggests a customer by phone digits', async () => {
  const { device } = await createIssuedInvoice();
  const [customer] = await device.dispatch(lookUpCustomers('9900003'));
  assert.equal(customer.name, 'Ravi Patil');
});

for (const query of ['inv-0001', 'patil', '9999900003']) {
  test(`finds an invoice by "${query}"`, async () => {
    const { device } = await createIssuedInvoice();
    await device.issueInvoice(device.buildDraft({ customer: { name: 'Meena' } }));
    const { invoices } = await device.dispatch(lookUpInvoices(query, null, 10));
    const numbers = invoices.map((invoice) => invoice.number);
    assert.deepEqual(numbers, ['INV-0001']);
  });
}
