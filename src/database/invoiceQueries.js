import { customerKey, searchWords } from '@rateleaf/core/search.js';
import { selectRecords } from './records.js';

const MOST_SEARCH_WORDS = 12;

/** `[condition, ...params]` for live rows whose search text holds every word. */
function holdingWords(query) {
  const words = searchWords(query).slice(0, MOST_SEARCH_WORDS);
  return [['search_text IS NOT NULL', ...words.map(() => 'instr(search_text, ?)')].join(' AND '), ...words];
}

const SHARES_NUMBER = `(
  SELECT count(*) > 1 FROM invoices AS other WHERE other.series = invoices.series AND other.sequence = invoices.sequence
)`;

/** Newest first, without their lines. */
export function invoiceSummaries(sql, { query, status, limit }) {
  const [matches, ...words] = holdingWords(query);
  return sql.all(
    `SELECT id, status, data ->> 'number' AS number, data ->> '$.customer.name' AS customerName, data ->> 'date' AS date,
       data ->> 'total' AS total, data ->> 'currency' AS currency, json_array_length(data, '$.lines') AS lineCount,
       ${SHARES_NUMBER} AS sharesNumber
     FROM invoices WHERE ${matches} AND status = coalesce(?, status) ORDER BY sort_key DESC LIMIT ?`,
    ...words,
    status,
    limit,
  );
}

export const countInvoices = async (sql) =>
  (await sql.all('SELECT coalesce(max(invoice_count), 0) AS count FROM invoice_tally'))[0].count;

export const sharesNumber = async (sql, id) =>
  Boolean((await sql.all(`SELECT ${SHARES_NUMBER} AS shared FROM invoices WHERE id = ?`, id))[0]?.shared);

export const highestSequence = async (sql, series) =>
  (await sql.all('SELECT max(sequence) AS highest FROM invoices WHERE series = ?', series))[0].highest ?? 0;

/** The most recently billed first. */
export function matchingCustomers(sql, query, limit) {
  const [matches, ...words] = holdingWords(query);
  return selectRecords(sql, 'Customer', `WHERE ${matches} ORDER BY updated_at DESC LIMIT ?`, ...words, limit);
}

export const knownCustomer = async (sql, customer) =>
  (await selectRecords(sql, 'Customer', 'WHERE match_key = ? ORDER BY id LIMIT 1', customerKey(customer)))[0];
