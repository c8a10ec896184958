import { currencySymbol } from '@rateleaf/core/currencies.js';
import { noonOf } from '@rateleaf/core/days.js';
import { comparisonPrices, describeMeasure, UNITS } from '@rateleaf/core/measures.js';
import { formatMoney } from '@rateleaf/core/money.js';
import { earlierPrice, finalPrice, offerState } from '@rateleaf/core/pricing.js';
import { rememberFor } from '@rateleaf/core/rememberFor.js';
import { searchEntry } from '@rateleaf/core/search.js';
import moment from 'moment';

/** How amounts, measures and dates read in one language, currency and date format, on screens and in documents alike. */
export function createWording({ t, language, currency, dateFormat }) {
  const unitLabels = new Map(UNITS.map((unit) => [unit, t(`units.${unit}`)]));

  const wording = {
    t,
    language,
    currency,
    dateFormat,
    symbol: currencySymbol(currency),
    inCurrency: (other) => (other === currency ? wording : createWording({ t, language, currency: other, dateFormat })),

    money: (minor) => formatMoney(minor, currency),
    percent: (figure) => (figure === null ? '—' : `${figure.toFixed(1)}%`),
    day: (day, format = dateFormat) => moment(noonOf(day)).format(format),
    instant: (milliseconds) => moment(milliseconds).format(`${dateFormat}, HH:mm`),

    unit: (unit) => unitLabels.get(unit) ?? unit,
    unitOptions: (units) => units.map((value) => ({ value, label: wording.unit(value) })),
    quantity: (amount, unit) => (unit === 'service' ? String(amount) : `${amount} ${wording.unit(unit)}`),
    perPack: (quantity) => t('measure.perPack', { quantity }),
    perUnit: (unit) => (unit === 'service' ? '' : ` / ${wording.unit(unit)}`),
    priceBasis: (unit) => (unit === 'service' ? '' : t('measure.per', { unit: wording.unit(unit) })),
    unitPrice: (minor, unit) => wording.money(minor) + wording.perUnit(unit),
    sectionName: ({ category }) => category?.name ?? t('categories.other'),
    describe: (item) => describeMeasure(item, wording),
    searchEntry: rememberFor((item) => searchEntry(item, wording.describe(item))),

    comparisons: (item, today) =>
      comparisonPrices(item, finalPrice(item, today)).map(({ priceMinor, unit }) =>
        wording.unitPrice(priceMinor, unit),
      ),

    /** An item as a customer reads it today. `earlier` and `offer` are null when there is none. */
    priceTag(item, today) {
      const earlier = earlierPrice(item, today);
      const discount = () =>
        item.discountType === 'percent' ? `${item.discountValue}%` : wording.money(item.discountValue);
      return {
        description: wording.describe(item),
        price: wording.money(finalPrice(item, today)),
        perUnit: wording.perUnit(item.unit),
        earlier: earlier && wording.money(earlier),
        offer: offerState(item, today) === 'running' ? t('measure.offer', { discount: discount() }) : null,
      };
    },
  };
  return wording;
}
