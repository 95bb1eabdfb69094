import fc from 'fast-check';

import {
  calculateInvoiceTotals,
  calculateLineAmount,
} from '../../../src/domain/rules/invoiceTotals';

function buildLines(lineCount, qty, unitPrice) {
  return Array(lineCount).fill({ qty, unitPrice });
}

describe('calculateInvoiceTotals', () => {
  it.each([
    [[...buildLines(1, 2, 150), ...buildLines(1, 1, 100)], 20, 400, 80, 480],
    [buildLines(3, 1, 33.33), 20, 99.99, 20, 119.99],
    [buildLines(1, 1, 20.1), 5, 20.1, 1.01, 21.11],
    [buildLines(2, 1.5, 33.33), 0, 99.99, 0, 99.99],
    [buildLines(1, 1, 100), 8.875, 100, 8.88, 108.88],
  ])('totals %j at a tax rate of %d', (lines, taxRatePct, subtotal, tax, total) => {
    expect(calculateInvoiceTotals(lines, taxRatePct)).toEqual({ subtotal, tax, total });
  });

  it('agrees with integer arithmetic in pence', () => {
    const lineArbitrary = fc.record({
      qty: fc.integer({ min: 1, max: 50 }),
      pence: fc.nat(500_000),
    });
    const property = fc.property(fc.array(lineArbitrary), fc.nat(100), (lines, taxRatePct) => {
      const subtotalPence = lines.reduce((sum, { qty, pence }) => sum + qty * pence, 0);
      const taxPence = Math.floor((subtotalPence * taxRatePct + 50) / 100);
      const pricedLines = lines.map(({ qty, pence }) => ({ qty, unitPrice: pence / 100 }));

      expect(calculateInvoiceTotals(pricedLines, taxRatePct).total).toBe(
        (subtotalPence + taxPence) / 100,
      );
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('calculateLineAmount', () => {
  it('does not round', () => {
    expect(calculateLineAmount({ qty: 1.5, unitPrice: 33.33 }).toString()).toBe('49.995');
  });
});
