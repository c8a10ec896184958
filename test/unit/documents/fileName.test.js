import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { exportedFile } from '../../../src/documents/exportedFile.js';

const FILE_NAMES = {
  'सब्ज़ी मंडी': 'सब्ज़ी मंडी.pdf',
  '../../Rates: 1/2"': 'Rates 1 2.pdf',
  '???': 'Rateleaf.pdf',
  CON: 'Rateleaf CON.pdf',
};
for (const [title, expected] of Object.entries(FILE_NAMES)) {
  test(`names the file for "${title}"`, () => assert.equal(exportedFile(title, 'pdf').name, expected));
}

test('any title gives one visible path segment of at most 255 bytes', () => {
  const characterArbitrary = fc.oneof(fc.constantFrom(...'/\\. :\n'), fc.string({ unit: 'binary', maxLength: 1 }));
  const property = fc.property(fc.string({ unit: characterArbitrary, maxLength: 200, size: 'max' }), (title) => {
    const { name } = exportedFile(title, 'xlsx', null, 9999);
    assert.match(name, /^[^./\\:\n][^/\\:\n]*\.xlsx$/);
    assert.ok(Buffer.byteLength(name) <= 255);
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});
