import { localDay } from '@rateleaf/core/days.js';
import { copiedContent, draftOf, freezeInvoice, insistAllowed } from '@rateleaf/core/invoiceLifeCycle.js';
import { finalPrice } from '@rateleaf/core/pricing.js';
import { copyOf, SHOP_ID } from '@rateleaf/core/records.js';
import { customerKey } from '@rateleaf/core/search.js';
import {
  countInvoices,
  invoiceSummaries,
  knownCustomer,
  matchingCustomers,
  sharesNumber,
} from '../database/invoiceQueries.js';
import { findRecord, findRecords } from '../database/records.js';
import { selectShop } from './catalogueSlice.js';
import { commit, lookUp } from './commit.js';
import { takeNextNumber } from './numberingThunks.js';
import { rememberPreferences } from './preferencesSlice.js';

const SUGGESTED_CUSTOMERS = 6;

const startDraft = (content, { id, now, currency }) =>
  draftOf({ ...content, id, createdAt: now, date: localDay(now), currency });

/** A draft that is not stored until something is entered. */
export const blankDraft =
  () =>
  (dispatch, getState, { services }) => {
    const { taxPercent, roundOff } = getState().preferences;
    return startDraft(
      { customer: {}, lines: [], discountMinor: 0, taxPercent, roundOff },
      { id: services.newId(), now: services.now(), currency: selectShop(getState()).currency },
    );
  };

/** Saves `changed` onto the stored draft. `whole` stands in if there is none. */
export const saveDraft = (whole, changed) =>
  commit(async ({ sql, save }) => {
    const current = (await findRecord(sql, 'Invoice', whole.id)) ?? whole;
    insistAllowed(current, 'edit');
    await save('Invoice', [draftOf({ ...current, ...changed })]);
  });

async function removeDraft({ sql, remove }, id) {
  const stored = await findRecord(sql, 'Invoice', id);
  if (!stored) return;
  insistAllowed(stored, 'delete');
  await remove('Invoice', [stored]);
}

export const deleteDraft = (id) => commit((writer) => removeDraft(writer, id));

/**
 * The issued invoice takes `issuedId`, so that no stale copy of the draft can replace it. The editor picks that id
 * once, which makes a second tap find the first one's invoice.
 */
export const issueInvoice = (draft, issuedId) => async (dispatch) => {
  const { invoice } = await dispatch(
    commit(async (writer) => {
      const { sql, save, newId, now } = writer;
      const alreadyIssued = await findRecord(sql, 'Invoice', issuedId);
      if (alreadyIssued) return { invoice: alreadyIssued };

      insistAllowed(draft, 'issue');
      const shop = await findRecord(sql, 'ShopProfile', SHOP_ID);
      const number = await takeNextNumber(sql);
      const fields = { id: issuedId, status: 'issued', number, createdAt: now };
      const [issued] = await save('Invoice', [copyOf(freezeInvoice(draft, shop), fields)]);
      await removeDraft(writer, draft.id);

      const given = Object.entries(issued.customer).filter(([, value]) => value);
      await save('Customer', [
        { id: newId(), ...(await knownCustomer(sql, issued.customer)), ...Object.fromEntries(given) },
      ]);
      return { invoice: issued };
    }),
  );
  dispatch(rememberPreferences({ taxPercent: invoice.taxPercent, roundOff: invoice.roundOff }));
  return invoice;
};

async function cancel({ sql, save }, id) {
  const invoice = await findRecord(sql, 'Invoice', id);
  insistAllowed(invoice, 'cancel');
  await save('Invoice', [{ ...invoice, status: 'cancelled' }]);
  return invoice;
}

async function saveCopy({ sql, save, newId, now }, content) {
  const { currency } = await findRecord(sql, 'ShopProfile', SHOP_ID);
  const [draft] = await save('Invoice', [startDraft(content, { id: newId(), now, currency })]);
  return draft;
}

export const cancelInvoice = (id) => commit(async (writer) => ({ invoice: await cancel(writer, id) }));

/** For a correction: the copy keeps the invoice's prices. */
export const cancelAndCopy = (id) =>
  commit(async (writer) => ({ draft: await saveCopy(writer, copiedContent(await cancel(writer, id))) }));

/** For a repeat order: items that are still sold by the same unit take today's price. */
export const repeatInvoice = (invoice) =>
  commit(async (writer) => {
    const content = copiedContent(invoice);
    const items = await findRecords(
      writer.sql,
      'Item',
      content.lines.map((line) => line.itemId),
    );
    const itemsById = new Map(items.map((item) => [item.id, item]));
    const lines = content.lines.map((line) => {
      const item = itemsById.get(line.itemId);
      return item?.unit === line.unit ? { ...line, priceMinor: finalPrice(item, localDay(writer.now)) } : line;
    });
    const repricedCount = lines.filter((line, index) => line.priceMinor !== content.lines[index].priceMinor).length;
    return { draft: await saveCopy(writer, { ...content, lines }), repricedCount };
  });

export const lookUpInvoices = (query, status, limit) =>
  lookUp(async (sql) => ({
    invoices: await invoiceSummaries(sql, { query, status, limit }),
    count: await countInvoices(sql),
  }));

export const lookUpInvoice = (id) =>
  lookUp(async (sql) => ({ invoice: await findRecord(sql, 'Invoice', id), sharesNumber: await sharesNumber(sql, id) }));

/** Two phones may each have saved the same customer, who is offered once. */
export const lookUpCustomers = (query) =>
  lookUp(async (sql) => {
    const customers = await matchingCustomers(sql, query, SUGGESTED_CUSTOMERS);
    const keys = customers.map(customerKey);
    return customers.filter((_, index) => keys.indexOf(keys[index]) === index);
  });
