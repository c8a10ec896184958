import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchItems } from '@rateleaf/core/search.js';
import { createTestWording } from '../../support/createTestWording.js';

const ENTRIES = [
  { id: 'badam-200', name: 'Badam', unit: 'pc', weight: 200, weightUnit: 'g', code: '8901234567890' },
  { id: 'badam-500', name: 'Badam', unit: 'pc', weight: 500, weightUnit: 'g', code: 'BD-5' },
  { id: 'dal', name: 'तूर दाल', unit: 'kg', code: '012345678905' },
  { id: 'pipe', name: 'Café pipe (1/2") 50%', unit: 'm' },
].map(createTestWording().searchEntry);

const QUERIES = [
  ['part of a name, in any case', 'ADA', ['badam-200', 'badam-500']],
  ['words in any order, including the measure', '500 badam', ['badam-500']],
  ['a measure without its space', '500g', ['badam-500']],
  ['Devanagari text', 'दाल', ['dal']],
  ['Devanagari digits', '५००', ['badam-500']],
  ['a name without its accent', 'cafe', ['pipe']],
  ['a code prefix', '89012', ['badam-200']],
  ['a code in another case', 'bd-5', ['badam-500']],
  ['a UPC-A code with a leading zero', '0012345678905', ['dal']],
  ['pattern characters literally', '(1/2")', ['pipe']],
  ['nothing for the middle of a code', '4567', []],
];

for (const [title, query, expectedIds] of QUERIES) {
  test(`matches ${title}`, () => {
    const actualIds = searchItems(ENTRIES, query).map((item) => item.id);
    assert.deepEqual(actualIds, expectedIds);
  });
}
