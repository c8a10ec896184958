import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { CURRENCY_CODES, LABEL_COLOURS, RECORD_TYPES, UNITS } from '@rateleaf/core';
import { IMPORT_FIELDS } from '@rateleaf/core/catalogue/guessColumns.js';
import { LOCALES } from '../../../src/locales/index.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flattenMessages = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );

/** Maps each key, without its plural suffix, to its sorted placeholders. */
const mapPlaceholders = (messages) =>
  new Map(
    flattenMessages(messages).map(([key, text]) => [key.replace(PLURAL_SUFFIX, ''), text.match(/{{.+?}}/g)?.sort()]),
  );

function readSourceFiles(directory) {
  const directoryUrl = new URL(`../../../${directory}/`, import.meta.url);
  return readdirSync(directoryUrl, { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.includes('node_modules'))
    .map((path) => readFileSync(new URL(path, directoryUrl), 'utf8'));
}

const ENGLISH_PLACEHOLDERS = mapPlaceholders(LOCALES.en.messages);
const SOURCE_TEXT = ['src', 'core'].flatMap(readSourceFiles).join('\n');

const findUndefinedKeys = (keys) => keys.filter((key) => !ENGLISH_PLACEHOLDERS.has(key));
const findInSource = (pattern) => [...SOURCE_TEXT.matchAll(pattern)].map((match) => match[1]);

for (const [language, { messages }] of Object.entries(LOCALES)) {
  if (language !== 'en') {
    test(`${language} has the same keys and placeholders as en`, () => {
      assert.deepEqual(mapPlaceholders(messages), ENGLISH_PLACEHOLDERS);
    });
  }

  test(`${language} defines every plural category`, () => {
    const keys = flattenMessages(messages).map(([key]) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const missingKeys = keys
      .flatMap((key) => pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)))
      .filter((key) => !keys.includes(key));
    assert.deepEqual(missingKeys, []);
  });
}

test('every literal message key in the source is defined', () => {
  const namespaces = Object.keys(LOCALES.en.messages).join('|');
  const keys = findInSource(new RegExp(`'((?:${namespaces})(?:\\.\\w+)+)'`, 'g'));
  assert.ok(keys.length > 300);
  assert.deepEqual(findUndefinedKeys(keys), []);
});

test('every literal import problem cause has a message', () => {
  const causes = findInSource(/(?:(?:[rR]emark|skippedRow)\((?:[\w.]+, )?|remark: |skip: )'(\w+)'/g);
  assert.ok(causes.length > 20);
  assert.deepEqual(findUndefinedKeys(causes.map((cause) => `importing.problems.${cause}`)), []);
});

const ENUMERATIONS = {
  currencies: CURRENCY_CODES,
  colours: Object.keys(LABEL_COLOURS),
  columns: IMPORT_FIELDS,
  units: UNITS,
  'backup.kinds': RECORD_TYPES,
};
for (const [namespace, values] of Object.entries(ENUMERATIONS)) {
  test(`${namespace} has a label for every value`, () => {
    assert.deepEqual(findUndefinedKeys(values.map((value) => `${namespace}.${value}`)), []);
  });
}
