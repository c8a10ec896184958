import { localDay } from '@rateleaf/core/days.js';
import { buildShop } from './buildShop.js';

const DAY_MS = 86_400_000;

const inCategory = (category, rows) =>
  rows.map(([name, price, cost, more]) => ({ category, name, sellPrice: price * 100, costPrice: cost * 100, ...more }));
const holding = (weight, weightUnit, more) => ({ weight, weightUnit, ...more });
const percentOff = (discountValue) => ({ discountType: 'percent', discountValue });

const GROCERY = [
  ...inCategory('Dry fruits', [
    ['Badam', 189, 152, holding(200, 'g', { mrp: 21000, stock: 24, code: '8901234567890' })],
    ['Badam', 449, 372, holding(500, 'g', { stock: 11, ...percentOff(10) })],
    ['Badam', 869, 735, holding(1, 'kg', { stock: 0 })],
    ['Kaju', 245, 205, holding(250, 'g')],
    ['Kishmish', 96, 74, holding(250, 'g', { stock: 18 })],
  ]),
  ...inCategory('Dal and rice', [
    ['Toor Dal', 168, 149, { unit: 'kg', stock: 42.5 }],
    ['Moong Dal', 132, 116, { unit: 'kg' }],
    ['Basmati Rice', 560, 478, holding(5, 'kg', { unit: 'bag', mrp: 62500 })],
    ['Sugar', 46, 42, { unit: 'kg', stock: 80 }],
  ]),
  ...inCategory('Drinks', [
    ['Mango Drink', 240, 198, holding(200, 'ml', { unit: 'box', packQty: 12, stock: 9 })],
    ['Masala Chai', 145, 121, holding(250, 'g', percentOff(5))],
    ['Filter Coffee', 182, 186, holding(200, 'g')],
  ]),
  ...inCategory('Dairy and eggs', [
    ['Eggs', 84, 72, { unit: 'dozen' }],
    ['Milk', 58, 54, { unit: 'l' }],
    ['Paneer', 92, 78, holding(200, 'g', { stock: 6 })],
  ]),
];

const VEGETABLES = [
  ...inCategory('सब्ज़ियाँ', [
    ['आलू', 28, 21, { unit: 'kg' }],
    ['प्याज़', 36, 29, { unit: 'kg' }],
    ['टमाटर', 52, 40, { unit: 'kg' }],
    ['धनिया', 10, 6, { unit: 'गड्डी' }],
  ]),
  ...inCategory('फल', [
    ['केला', 60, 44, { unit: 'dozen' }],
    ['सेब', 180, 142, { unit: 'kg', ...percentOff(10) }],
  ]),
];

const line = (name, description, qty, unit, price) => ({ name, description, qty, unit, priceMinor: price * 100 });

export function sampleShop(now, shop) {
  const daysAgo = (days) => localDay(now - days * DAY_MS);
  const canteen = { name: 'Annapurna Canteen', phone: '99999 00002', address: '4 College Road, Nashik' };
  return buildShop({
    shop: { phone: '99999 00001', address: '12 Market Road, Nashik 422001', email: 'asha@example.com', ...shop },
    lists: { Grocery: GROCERY, 'Sabzi mandi': VEGETABLES },
    invoices: [
      {
        customer: canteen,
        date: daysAgo(3),
        taxPercent: 5,
        roundOff: true,
        lines: [line('Toor Dal', null, 10, 'kg', 168), line('Basmati Rice', '5 kg', 4, 'bag', 560)],
      },
      {
        customer: { name: 'Meena Joshi' },
        date: daysAgo(1),
        status: 'cancelled',
        lines: [line('Paneer', '200 g', 2, 'pc', 92)],
      },
      {
        customer: { name: 'Ravi Patil', phone: '99999 00003' },
        date: daysAgo(0),
        lines: [line('Badam', '200 g', 1, 'pc', 189), line('Sugar', null, 0.5, 'kg', 46)],
      },
    ],
  });
}
