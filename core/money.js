import Big from 'big.js';
import { currencySymbol } from './currencies.js';

const THOUSANDS = /\B(?=(\d{3})+$)/g;
const LAKHS = /\B(?=(\d{2})*\d{3}$)/g;

/** Rounds half-up to a whole number of minor units. Adding 0 turns -0 into 0. */
export const roundMinor = (amount) => Big(amount).round(0, Big.roundHalfUp).toNumber() + 0;

export const percentOf = (minor, percent) => roundMinor(Big(minor).times(percent).div(100));

export const roundToStep = (amount, stepMinor) => roundMinor(Big(amount).div(stepMinor)) * stepMinor;

/** 4950 → "49.50", as a field or a spreadsheet cell holds it. */
export function plainAmount(minor) {
  const digits = String(Math.abs(minor)).padStart(3, '0');
  return `${minor < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function formatMoney(minor, currency) {
  const [whole, fraction] = plainAmount(Math.abs(minor)).split('.');
  const symbol = currencySymbol(currency);
  const gap = /[A-Za-zÀ-ž.]$/.test(symbol) ? '\u00a0' : '';
  const grouped = whole.replace(currency === 'INR' ? LAKHS : THOUSANDS, ',');
  return `${minor < 0 ? '-' : ''}${symbol}${gap}${grouped}.${fraction}`;
}
