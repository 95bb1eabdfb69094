import fc from 'fast-check';

import { buildFileName } from '../../../src/features/exports/exportFile';
import { getPageSetup } from '../../../src/features/exports/pdf/pageSetup';

it.each([
  ['Quote - Oak / ash <b>', 'Quote - Oak ash b.pdf'],
  ['Café Noël: 30% off?', 'Café Noël 30 off.pdf'],
  ['../..', 'Export.pdf'],
])('names a file titled %j', (title, expectedName) => {
  expect(buildFileName({ title, format: 'pdf' })).toBe(expectedName);
});

it('builds a valid file name from arbitrary text', () => {
  const property = fc.property(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    (title) => {
      const fileName = buildFileName({ title, format: 'csv' });

      expect(fileName).toMatch(/^(?![ .])[^<>:"/\\|?*\0-\x1f]+\.csv$/);
      expect(Buffer.from(fileName).subarray(0, 255).toString()).toBe(fileName);
    },
  );
  fc.assert(property, { seed: 1 });
});

it.each([
  ['GB', 595],
  [null, 595],
  ['US', 612],
  ['CA', 612],
])('gives region %s a page %d pt wide', (regionCode, expectedWidthPt) => {
  expect(getPageSetup(regionCode).pageWidthPt).toBe(expectedWidthPt);
});
