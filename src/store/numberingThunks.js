import { invoiceNumber, MAIN_SERIES, nextSequence, seriesOfPhone } from '@rateleaf/core/invoiceNumbers.js';
import { SERIES_HOLDER_ID, SHOP_ID } from '@rateleaf/core/records.js';
import { RuleError } from '@rateleaf/core/RuleError.js';
import { readDeviceState, writeDeviceState } from '../database/deviceState.js';
import { highestSequence } from '../database/invoiceQueries.js';
import { findRecord } from '../database/records.js';
import { commit, lookUp } from './commit.js';

const sequenceIn = async (sql, series) =>
  nextSequence(series, await highestSequence(sql, series), await findRecord(sql, 'ShopProfile', SHOP_ID));

async function nextNumber(sql) {
  const series = seriesOfPhone(await readDeviceState(sql), await findRecord(sql, 'SeriesHolder', SERIES_HOLDER_ID));
  return series === null ? null : invoiceNumber(series, await sequenceIn(sql, series));
}

/** Null while another phone holds the series and the owner has yet to choose. */
export const lookUpNextNumber = () => lookUp(nextNumber);

export const lookUpMainSequence = () => lookUp((sql) => sequenceIn(sql, MAIN_SERIES));

/** For the transaction that stores the invoice, which is what uses the number up. */
export async function takeNextNumber(sql) {
  const number = await nextNumber(sql);
  if (!number) throw new RuleError('errors.seriesMoved');
  return number;
}

/** "This phone replaces my old one". A sync comes first where possible, to learn the old phone's last number. */
export const takeOverSeries =
  () =>
  async (dispatch, getState, { scheduler }) => {
    await scheduler.runNow();
    await dispatch(
      commit(async ({ save, deviceId }) => {
        await save('SeriesHolder', [{ id: SERIES_HOLDER_ID, holderId: deviceId }]);
      }),
    );
  };

/** "I use both" */
export const chooseOwnSeries =
  () =>
  (dispatch, getState, { database }) =>
    database.transaction((sql) => writeDeviceState(sql, { usesOwnSeries: true }));
