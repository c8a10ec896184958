import { LOCALES } from './index.js';

function labelsInEveryLanguage(group) {
  const groups = Object.values(LOCALES).map(({ messages }) => messages[group]);
  return Object.fromEntries(Object.keys(groups[0]).map((key) => [key, groups.map((labels) => labels[key])]));
}

/** Lets the importer read our own export, whichever language wrote it. */
export const IMPORT_VOCABULARY = { headers: labelsInEveryLanguage('columns'), units: labelsInEveryLanguage('units') };
