import { freezeInvoice } from '@rateleaf/core/invoiceLifeCycle.js';
import { invoiceNumber, MAIN_SERIES } from '@rateleaf/core/invoiceNumbers.js';
import { BLANK_ITEM, colourForPosition, SERIES_HOLDER_ID, SHOP_ID } from '@rateleaf/core/records.js';

/**
 * Expands a short description of a shop into a seed for `withSeed`.
 * `lists` maps a name to its items, each with an optional `category` name. `invoices` are issued in order.
 */
export function buildShop({ shop: profile, lists = {}, invoices = [], photos }) {
  let lastId = 0;
  const generateId = () => `seed-${(lastId += 1)}`;
  const shop = {
    id: SHOP_ID,
    name: 'Asha Stores',
    currency: 'INR',
    language: 'en',
    dateFormat: 'DD/MM/YYYY',
    nextInvoiceNo: 1,
    ...profile,
  };
  const records = {
    ShopProfile: [shop],
    SeriesHolder: [{ id: SERIES_HOLDER_ID }],
    PriceList: [],
    Category: [],
    Item: [],
  };

  for (const [name, items] of Object.entries(lists)) {
    const listId = generateId();
    const categoryIds = new Map();
    records.PriceList.push({ id: listId, name, sortOrder: records.PriceList.length });
    for (const { category, ...item } of items) {
      if (category && !categoryIds.has(category)) {
        const sortOrder = categoryIds.size;
        categoryIds.set(category, generateId());
        records.Category.push({
          id: categoryIds.get(category),
          listId,
          name: category,
          colour: colourForPosition(sortOrder),
          sortOrder,
        });
      }
      records.Item.push({
        ...BLANK_ITEM,
        id: generateId(),
        listId,
        categoryId: categoryIds.get(category) ?? null,
        ...item,
      });
    }
  }

  records.Invoice = invoices.map((invoice, index) =>
    freezeInvoice(
      {
        id: generateId(),
        status: 'issued',
        number: invoiceNumber(MAIN_SERIES, index + 1),
        createdAt: index,
        discountMinor: 0,
        taxPercent: 0,
        ...invoice,
      },
      shop,
    ),
  );
  const customers = new Map(invoices.map(({ customer }) => [customer.name, customer]));
  records.Customer = [...customers.values()].map((customer) => ({ id: generateId(), ...customer }));
  return { records, photos };
}
