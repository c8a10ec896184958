// For the server and other Node programs. The app imports single modules, so that it starts without the heavy ones.
export { readCatalogue } from './catalogue/readCatalogue.js';
export * from './codes.js';
export * from './currencies.js';
export * from './days.js';
export * from './fields.js';
export * from './invoiceTotals.js';
export * from './limits.js';
export * from './measures.js';
export * from './merge.js';
export * from './money.js';
export * from './pricing.js';
export * from './records.js';
export * from './RuleError.js';
export * from './schemas.js';
export * from './text.js';
export * from './typedNumber.js';
