import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freezeInvoice } from '@rateleaf/core/invoiceLifeCycle.js';
import { amountInWords } from '../../../src/documents/invoice/amountInWords.js';
import { describeInvoice } from '../../../src/documents/invoice/describeInvoice.js';
import { invoiceText } from '../../../src/documents/invoice/invoiceText.js';
import { createTestWording } from '../../support/createTestWording.js';

const AMOUNTS_IN_WORDS = [
  [37116847, {}, 'Three Lakh Seventy One Thousand One Hundred Sixty Eight rupees, and Forty Seven paise only'],
  [2_000_000_000, {}, 'Two Crore rupees only'],
  [101, {}, 'One rupee, and One paisa only'],
  [0, {}, 'Zero rupees only'],
  [200_000_005, { currency: 'USD' }, 'USD Two Million, and 5/100 only'],
];
for (const [minor, options, expected] of AMOUNTS_IN_WORDS) {
  test(`spells "${expected}"`, async () =>
    assert.equal(await amountInWords(minor, createTestWording(options)), expected));
}

test('spells an amount in Hindi', async () => {
  assert.match(await amountInWords(30000000, createTestWording({ language: 'hi' })), /तीन लाख/);
});

const INVOICE = freezeInvoice(
  {
    status: 'issued',
    number: 'INV-0001',
    date: '2027-04-01',
    customer: { name: 'Ravi' },
    lines: [{ name: 'Tomato', unit: 'kg', qty: 0.25, priceMinor: 5200 }],
    discountMinor: 100,
    taxPercent: 5,
    roundOff: true,
  },
  { name: 'Asha Stores', currency: 'INR' },
);

test('formats an invoice as a text message', () => {
  const expectedParagraphs = [
    'Asha Stores',
    'Invoice · INV-0001 · 01/04/2027\nBill to: Ravi',
    '1. Tomato\n250 g × ₹52.00 / kg = ₹13.00',
    'Subtotal: ₹13.00\nDiscount: -₹1.00\nTax 5%: ₹0.60\nRound-off: ₹0.40\nTotal: ₹13.00',
  ];
  assert.equal(invoiceText(describeInvoice(INVOICE, createTestWording())), expectedParagraphs.join('\n\n'));
});

test('uses the currency stored in the invoice', () => {
  assert.equal(describeInvoice(INVOICE, createTestWording({ currency: 'USD' })).lines[0].amount, '₹13.00');
});

test('uses the selected date format', () => {
  assert.equal(describeInvoice(INVOICE, createTestWording({ dateFormat: 'MM/DD/YYYY' })).date, '04/01/2027');
});
