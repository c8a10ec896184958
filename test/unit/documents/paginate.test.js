import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { paginate } from '../../../src/documents/paginate.js';

const PAGE_HEIGHT = 100;
const HEADING_HEIGHT = 10;
const OPTIONS = { roomOn: () => PAGE_HEIGHT, headingSize: () => HEADING_HEIGHT };
const sectionsArbitrary = fc.array(
  fc.record({ blocks: fc.array(fc.record({ size: fc.integer({ min: 1, max: 90 }) })) }),
);

const listBlocks = (sections) => sections.flatMap((section) => section.blocks);

function checkPagination(assertPages) {
  const property = fc.property(sectionsArbitrary, (sections) => assertPages(paginate(sections, OPTIONS), sections));
  fc.assert(property, { seed: 6, numRuns: 300 });
}

test('outputs every block once, in order', () => {
  checkPagination((pages, sections) => assert.deepEqual(listBlocks(pages.flat()), listBlocks(sections)));
});

test('never overflows a page', () => {
  checkPagination((pages) => {
    for (const page of pages) {
      const height = listBlocks(page).reduce((sum, block) => sum + block.size, page.length * HEADING_HEIGHT);
      assert.ok(height <= PAGE_HEIGHT);
    }
  });
});

test('never outputs a heading without a block', () => {
  checkPagination((pages) => assert.ok(pages.flat().every((section) => section.blocks.length > 0)));
});

test('moves a keepsWithNext block to the page of its successor', () => {
  const pages = paginate([{ blocks: [{ size: 50 }, { size: 20, keepsWithNext: true }, { size: 30 }] }], OPTIONS);
  const blockCounts = pages.map((page) => listBlocks(page).length);
  assert.deepEqual(blockCounts, [1, 2]);
});
