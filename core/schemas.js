import * as z from 'zod/mini';
import { DATE_FORMATS } from './days.js';
import { LIMITS } from './limits.js';
import { WEIGHT_UNITS } from './measures.js';
import { fitsLength, storableText } from './text.js';

const LAST_TIMESTAMP = 8.64e15;

const text = (limit) =>
  z.string().check(z.refine((value) => fitsLength(value, limit) && storableText(value) === value));
const filledText = (limit) => text(limit).check(z.regex(/\S/));
const number = (min, max) => z.number().check(z.gte(min), z.lte(max));
const integer = (min, max) => z.int().check(z.gte(min), z.lte(max));
const thousandths = (min, max) => number(min, max).check(z.refine((value) => Number(value.toFixed(3)) === value));
const pattern = (expression) => z.string().check(z.regex(expression));
const rule = (field, holds) => z.refine(holds, { path: [field] });
const maybe = z.nullish;

const id = pattern(/^[\w.:-]{1,64}$/);
const name = filledText(LIMITS.nameLength);
const note = maybe(text(LIMITS.noteLength));
const unit = filledText(LIMITS.unitLength);
const timestamp = integer(0, LAST_TIMESTAMP);
const day = z.iso.date();
const price = integer(0, LIMITS.priceMinor);
const amount = integer(0, LIMITS.invoiceTotalMinor);
const percent = number(0, 100);
const quantity = thousandths(0.001, LIMITS.quantity);
const colour = pattern(/^#[0-9a-f]{6}$/i);
const currency = pattern(/^[A-Z]{3}$/);
const photoHash = maybe(pattern(/^[0-9a-f]{64}$/));

const contact = {
  phone: maybe(text(LIMITS.phoneLength)),
  address: note,
  taxNumber: maybe(text(LIMITS.taxNumberLength)),
};
const shopDetails = { name, ...contact, email: maybe(text(LIMITS.emailLength)), logoHash: photoHash };
const version = { id, updatedAt: timestamp, deviceId: id, deleted: z.optional(z.boolean()) };
const record = (fields) => z.object({ ...version, ...fields });

const invoiceLine = z.object({
  id: maybe(id),
  itemId: maybe(id),
  name,
  description: note,
  unit,
  // A draft keeps a line whose quantity is still 0.
  qty: thousandths(0, LIMITS.quantity),
  priceMinor: price,
});

const onceIssued = (field, holds) => rule(field, (invoice) => invoice.status === 'draft' || holds(invoice));

const SCHEMAS = new Map(
  Object.entries({
    ShopProfile: record({
      ...shopDetails,
      currency,
      language: filledText(35),
      dateFormat: z.enum(DATE_FORMATS),
      nextInvoiceNo: maybe(integer(1, LIMITS.invoiceSequence)),
    }),
    SeriesHolder: record({ holderId: id }),
    PriceList: record({ name, note, sortOrder: maybe(z.int()), createdAt: maybe(timestamp) }),
    Category: record({ listId: id, name, colour, sortOrder: z.int() }),
    Item: record({
      listId: id,
      categoryId: maybe(id),
      name,
      code: maybe(text(LIMITS.codeLength)),
      description: note,
      photoHash,
      colour: maybe(colour),
      size: maybe(text(LIMITS.nameLength)),
      weight: maybe(quantity),
      weightUnit: maybe(z.enum(WEIGHT_UNITS)),
      unit,
      packQty: maybe(quantity),
      costPrice: maybe(price),
      sellPrice: price,
      mrp: maybe(price),
      discountType: maybe(z.enum(['none', 'percent', 'amount'])),
      discountValue: maybe(number(0, LIMITS.priceMinor)),
      offerStart: maybe(day),
      offerEnd: maybe(day),
      stock: maybe(thousandths(-LIMITS.stock, LIMITS.stock)),
    }).check(
      rule('discountValue', ({ discountType, discountValue, sellPrice }) => {
        if (!discountValue || !discountType || discountType === 'none') return true;
        return discountType === 'percent'
          ? discountValue <= 100
          : Number.isInteger(discountValue) && discountValue <= sellPrice;
      }),
      rule('offerEnd', ({ offerStart, offerEnd }) => !offerStart || !offerEnd || offerStart <= offerEnd),
    ),
    Customer: record({ name, ...contact }),
    Invoice: record({
      number: maybe(text(32)),
      status: z.enum(['draft', 'issued', 'cancelled']),
      customer: z.object({ name: maybe(text(LIMITS.nameLength)), ...contact }),
      shop: maybe(z.object(shopDetails)),
      date: day,
      createdAt: maybe(timestamp),
      currency,
      lines: z.array(invoiceLine).check(z.maxLength(LIMITS.invoiceLines)),
      discountMinor: amount,
      discountPercent: maybe(percent),
      taxPercent: percent,
      roundOff: maybe(z.boolean()),
      notes: note,
      subtotal: amount,
      total: amount,
    }).check(
      onceIssued('number', (invoice) => Boolean(invoice.number)),
      onceIssued('customer', ({ customer }) => Boolean(customer.name?.trim())),
      onceIssued('lines', ({ lines }) => lines.length > 0 && lines.every((line) => line.qty > 0)),
    ),
  }),
);

const TOMBSTONE = z.object(version);

export const RECORD_TYPES = [...SCHEMAS.keys()];

/**
 * Why a record cannot be stored, as `{field, reason}`, or null if it can. It only checks: callers keep the record
 * they have, so fields from a later release survive. A deleted record needs no content.
 */
export function recordFault(type, candidate) {
  if (!SCHEMAS.has(type)) return { field: 'type', reason: 'type is not a known record type' };
  const result = (candidate?.deleted === true ? TOMBSTONE : SCHEMAS.get(type)).safeParse(candidate);
  if (result.success) return null;
  const field = result.error.issues[0].path.join('.') || 'record';
  return { field, reason: `${field} is missing, of the wrong kind or outside its limits` };
}
