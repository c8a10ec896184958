// A line in the editor holds its quantity and price as typed. `entryUnit` is the unit that the quantity is typed in:
// the line's own, or g or ml for goods priced by the kg or litre.
import Big from 'big.js';
import {
  collectFields,
  moneyText,
  numberReader,
  numberText,
  readMoney,
  readQuantity,
  readText,
  unreadText,
} from './fields.js';
import { LIMITS } from './limits.js';
import { scaleOf } from './measures.js';
import { finalPrice } from './pricing.js';

const SMALL_UNIT_STEP = 0.05;
const readSmallUnits = numberReader({
  decimals: 0,
  scale: 0.001,
  min: 0.001,
  max: LIMITS.quantity,
  outOfRange: 'errors.quantityRange',
});

/** g for kg and ml for l. Null for any other unit. */
export const smallUnitOf = (unit) => (scaleOf(unit)?.large === unit ? scaleOf(unit).small : null);

const amountIn = (entryUnit, { qty, unit }) => (entryUnit === unit ? qty : Big(qty).times(1000).toNumber());

/** A quantity as people say it: 0.25 kg is `{amount: 250, unit: 'g'}`. */
export function spokenQuantity(line) {
  const unit = (line.qty > 0 && line.qty < 1 && smallUnitOf(line.unit)) || line.unit;
  return { amount: amountIn(unit, line), unit };
}

export function lineToForm({ unread, ...line }, typing) {
  const { amount, unit } = spokenQuantity(line);
  return {
    ...line,
    qty: numberText(amount, typing),
    entryUnit: unit,
    priceMinor: moneyText(line.priceMinor, typing),
    ...unread,
  };
}

const quantityResult = ({ qty, unit, entryUnit }, typing) =>
  (entryUnit === unit ? readQuantity : readSmallUnits)(qty, { ...typing, required: true });

export function readLineForm(form, typing) {
  const { entryUnit, ...line } = form;
  const { values, errors } = collectFields({
    qty: quantityResult(form, typing),
    priceMinor: readMoney(form.priceMinor, { ...typing, required: true }),
  });
  const unread = unreadText(form, errors);
  return {
    line: {
      ...line,
      qty: values.qty ?? 0,
      priceMinor: values.priceMinor ?? 0,
      ...(unread && { unread: { ...unread, ...(errors.qty && { entryUnit }) } }),
    },
    errors: unread && errors,
  };
}

function withQuantity(form, qty, entryUnit, typing) {
  return { ...form, entryUnit, qty: numberText(qty && amountIn(entryUnit, { qty, unit: form.unit }), typing) };
}

export const withEntryUnit = (form, entryUnit, typing) =>
  withQuantity(form, quantityResult(form, typing).value, entryUnit, typing);

function addQuantity(form, change, typing) {
  const qty = Big(quantityResult(form, typing).value ?? 0)
    .plus(change)
    .toNumber();
  return qty > 0 ? withQuantity(form, qty, form.entryUnit, typing) : null;
}

/** One more or one fewer (50 g or 50 ml where typed so). Null when nothing would be left. */
export const stepLine = (form, direction, typing) =>
  addQuantity(form, direction * (form.entryUnit === form.unit ? 1 : SMALL_UNIT_STEP), typing);

export const lineFromItem = (item, descriptionLine, today) => ({
  itemId: item.id,
  name: item.name,
  description: descriptionLine || null,
  unit: item.unit,
  qty: 1,
  priceMinor: finalPrice(item, today),
});

/** Adds `line`, or one more to the line that already sells its item. */
export function addLine(forms, line, typing) {
  const existing = line.itemId && forms.find((form) => form.itemId === line.itemId);
  if (!existing) return [...forms, lineToForm(line, typing)];
  return forms.map((form) => (form === existing ? addQuantity(form, 1, typing) : form));
}

export const readFreeLineForm = (form, typing) =>
  collectFields({
    name: readText(form.name, { required: true }),
    priceMinor: readMoney(form.priceMinor, { ...typing, required: true }),
    qty: readQuantity(form.qty, { ...typing, required: true }),
    unit: { value: form.unit },
  });
