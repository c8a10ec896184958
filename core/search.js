import { codeSpellings } from './codes.js';
import { foldText } from './text.js';

// Precedes each code in a search entry, so one substring test is a prefix test. Folded text never contains it.
const CODE_DELIMITER = '\n';

export const searchWords = (query) => foldText(query).split(' ').filter(Boolean);

/** What an item is found by. The description also goes in without spaces, so that "500g" finds "500 g". */
export function searchEntry(item, descriptionLine) {
  const measure = foldText(descriptionLine);
  return {
    item,
    text: [foldText(item.name), measure, measure.replaceAll(' ', '')].join(' '),
    codes: codeSpellings(item.code)
      .map((code) => CODE_DELIMITER + foldText(code))
      .join(''),
  };
}

/** The items whose name and description hold every word of `query`, or whose code starts with it. */
export function searchItems(entries, query) {
  const words = searchWords(query);
  const codePrefix = CODE_DELIMITER + words.join(' ');
  const matchesQuery = ({ text, codes }) => words.every((word) => text.includes(word)) || codes.includes(codePrefix);
  return entries.filter(matchesQuery).map((entry) => entry.item);
}

const phoneDigits = (phone) => foldText(phone ?? '').replace(/\D/g, '');

export const customerSearchText = ({ name, phone }) => foldText(`${name ?? ''} ${phone ?? ''} ${phoneDigits(phone)}`);

/** Two customers with one key are the same person, with or without a country code. */
export const customerKey = ({ name, phone }) => `${foldText(name)}\t${phoneDigits(phone).slice(-10)}`;
