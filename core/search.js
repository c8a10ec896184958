import { codeSpellings } from './codes.js';
import { foldText } from './text.js';

export const searchWords = (query) => foldText(query).split(' ').filter(Boolean);

/** What an item is found by. The description also goes in without spaces, so that "500g" finds "500 g". */
export function searchEntry(item, descriptionLine) {
  const measure = foldText(descriptionLine);
  return {
    item,
    text: [foldText(item.name), measure, measure.replaceAll(' ', '')].join(' '),
    codes: codeSpellings(item.code).map(foldText),
  };
}

/** The items whose name and description hold every word of `query`, or whose code starts with it. */
export function searchItems(entries, query) {
  const words = searchWords(query);
  const codeStart = words.join(' ');
  const found = [];
  for (const { item, text, codes } of entries) {
    let matches = true;
    for (const word of words) matches &&= text.includes(word);
    for (const code of codes) matches ||= code.startsWith(codeStart);
    if (matches) found.push(item);
  }
  return found;
}

const phoneDigits = (phone) => foldText(phone ?? '').replace(/\D/g, '');

export const customerSearchText = ({ name, phone }) => foldText(`${name ?? ''} ${phone ?? ''} ${phoneDigits(phone)}`);

/** Two customers with one key are the same person, with or without a country code. */
export const customerKey = ({ name, phone }) => `${foldText(name)}\t${phoneDigits(phone).slice(-10)}`;
