// The ISO 4217 currencies with two decimals, each with its narrow symbol from Unicode CLDR where it has one.
// A table, because phones differ in what Intl knows and a document must read the same from any of them.
const TABLE = `
  INR:₹ AED AFN ALL AMD:֏ AOA:Kz ARS:$ AUD:$ AWG AZN:₼ BAM:KM BBD:$ BDT:৳ BMD:$ BND:$ BOB:Bs BRL:R$ BSD:$
  BTN BWP:P BYN BZD:$ CAD:$ CDF CHF CNY:¥ COP:$ CRC:₡ CUP:$ CVE CZK:Kč DKK:kr DOP:$ DZD EGP:E£ ERN
  ETB EUR:€ FJD:$ FKP:£ GBP:£ GEL:₾ GHS:GH₵ GIP:£ GMD GTQ:Q GYD:$ HKD:$ HNL:L HTG HUF:Ft IDR:Rp ILS:₪ IRR
  JMD:$ KES KGS:⃀ KHR:៛ KPW:₩ KYD:$ KZT:₸ LAK:₭ LBP:L£ LKR:Rs LRD:$ LSL MAD MDL MGA:Ar MKD MMK:K MNT:₮
  MOP MRU MUR:Rs MVR MWK MXN:$ MYR:RM MZN NAD:$ NGN:₦ NIO:C$ NOK:kr NPR:Rs NZD:$ PAB PEN PGK PHP:₱
  PKR:Rs PLN:zł QAR RON:lei RSD RUB:₽ SAR SBD:$ SCR SDG SEK:kr SGD:$ SHP:£ SLE SOS SRD:$ SSP:£ STN:Db
  SVC SYP:£ SZL THB:฿ TJS TMT TOP:T$ TRY:₺ TTD:$ TWD:$ TZS UAH:₴ USD:$ UYU:$ UZS VES WST XCD:$
  XCG:Cg. YER ZAR:R ZMW:ZK ZWG
`;

const SYMBOLS = new Map(
  TABLE.trim()
    .split(/\s+/)
    .map((entry) => entry.split(':')),
);

export const DEFAULT_CURRENCY = 'INR';

/** Rupees first, then by code. */
export const CURRENCY_CODES = [...SYMBOLS.keys()];

export const currencySymbol = (code) => SYMBOLS.get(code) ?? code;
