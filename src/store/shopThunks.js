import { invoiceNumber, MAIN_SERIES } from '@rateleaf/core/invoiceNumbers.js';
import { SERIES_HOLDER_ID, SHOP_ID } from '@rateleaf/core/records.js';
import { RuleError } from '@rateleaf/core/RuleError.js';
import { highestSequence } from '../database/invoiceQueries.js';
import { findRecord } from '../database/records.js';
import { commit } from './commit.js';

export const setUpShop = (fields) =>
  commit(async ({ save, deviceId }) => {
    await save('ShopProfile', [{ id: SHOP_ID, nextInvoiceNo: 1, ...fields }]);
    await save('SeriesHolder', [{ id: SERIES_HOLDER_ID, holderId: deviceId }]);
  });

export const changeShop = (changed) =>
  commit(async ({ sql, save }) => {
    if (changed.nextInvoiceNo) {
      const highest = await highestSequence(sql, MAIN_SERIES);
      if (changed.nextInvoiceNo <= highest) {
        throw new RuleError('errors.numberUsed', {
          field: 'nextInvoiceNo',
          number: invoiceNumber(MAIN_SERIES, highest),
        });
      }
    }
    await save('ShopProfile', [{ ...(await findRecord(sql, 'ShopProfile', SHOP_ID)), ...changed }]);
  });
