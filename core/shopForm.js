import { CURRENCY_CODES, DEFAULT_CURRENCY } from './currencies.js';
import { collectFields, readEmail, readText } from './fields.js';
import { LIMITS } from './limits.js';

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'GU', 'FM', 'MH'];
const YEAR_FIRST_REGIONS = ['CA', 'CN', 'HU', 'JP', 'KR', 'LT', 'MN', 'NP', 'SE', 'TW', 'ZA'];

function dateFormatOf(regionCode) {
  if (MONTH_FIRST_REGIONS.includes(regionCode)) return 'MM/DD/YYYY';
  return YEAR_FIRST_REGIONS.includes(regionCode) ? 'YYYY-MM-DD' : 'DD/MM/YYYY';
}

export const regionalDefaults = ({ regionCode, currencyCode }) => ({
  currency: CURRENCY_CODES.includes(currencyCode) ? currencyCode : DEFAULT_CURRENCY,
  dateFormat: dateFormatOf(regionCode),
});

/** The fields that a shop and a customer have in common. */
export const contactToForm = (contact) => ({
  name: contact.name ?? '',
  phone: contact.phone ?? '',
  address: contact.address ?? '',
  taxNumber: contact.taxNumber ?? '',
});

export const contactResults = (form) => ({
  name: readText(form.name, { required: true }),
  phone: readText(form.phone, { limit: LIMITS.phoneLength }),
  address: readText(form.address, { limit: LIMITS.noteLength }),
  taxNumber: readText(form.taxNumber, { limit: LIMITS.taxNumberLength }),
});

export const shopToForm = (shop) => ({
  ...contactToForm(shop),
  email: shop.email ?? '',
  logoHash: shop.logoHash ?? null,
});

export const readShopForm = (form) =>
  collectFields({ ...contactResults(form), email: readEmail(form.email), logoHash: { value: form.logoHash } });
