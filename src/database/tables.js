import { codeKey } from '@rateleaf/core/codes.js';
import { parseInvoiceNumber } from '@rateleaf/core/invoiceNumbers.js';
import { isOwnUnit } from '@rateleaf/core/measures.js';
import { sortKey } from '@rateleaf/core/ordering.js';
import { customerKey, customerSearchText } from '@rateleaf/core/search.js';

/** Each record type's table, and how its query columns follow from a record. They are all NULL for a deleted one. */
export const TABLES = {
  ShopProfile: { table: 'shop_profiles', columns: { photo_hash: (shop) => shop.logoHash } },
  SeriesHolder: { table: 'series_holders', columns: {} },
  PriceList: { table: 'price_lists', columns: {} },
  Category: { table: 'categories', columns: { list_id: (category) => category.listId } },
  Item: {
    table: 'items',
    columns: {
      list_id: (item) => item.listId,
      category_id: (item) => item.categoryId,
      sort_key: (item) => sortKey(item),
      code_key: (item) => codeKey(item.code),
      own_unit: (item) => (isOwnUnit(item.unit) ? item.unit : null),
      photo_hash: (item) => item.photoHash,
    },
  },
  Customer: { table: 'customers', columns: { match_key: customerKey, search_text: customerSearchText } },
  Invoice: {
    table: 'invoices',
    columns: {
      status: (invoice) => invoice.status,
      series: (invoice) => parseInvoiceNumber(invoice.number).series,
      sequence: (invoice) => parseInvoiceNumber(invoice.number).sequence,
      sort_key: ({ date, createdAt, updatedAt }) => `${date} ${String(createdAt ?? updatedAt).padStart(16, '0')}`,
      search_text: ({ number, customer }) => `${number?.toLowerCase() ?? ''} ${customerSearchText(customer)}`,
      photo_hash: (invoice) => invoice.shop?.logoHash,
    },
  },
};
