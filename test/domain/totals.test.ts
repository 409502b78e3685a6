import fc from 'fast-check';

import { computeDocumentTotals, computeLineAmount } from '@/domain/totals';
import totalsVectors from '@/test/fixtures/totals.json';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 500 };

const percentArbitrary = fc.integer({ min: 0, max: 1_000_000 }).map((scaled) => scaled / 10_000);
const lineArbitrary = fc.record({
  quantity: fc.integer({ min: 1, max: 99_999_000 }).map((scaled) => scaled / 1_000),
  rateMinor: fc.integer({ min: 0, max: 500_000 }),
  taxable: fc.boolean(),
});
const discountArbitrary = fc.oneof(
  fc.record({ discountType: fc.constant('none' as const), discountValue: fc.constant(0) }),
  fc.record({ discountType: fc.constant('percent' as const), discountValue: percentArbitrary }),
  fc.record({ discountType: fc.constant('amount' as const), discountValue: fc.nat() }),
);
const inputArbitrary = fc
  .tuple(fc.array(lineArbitrary, { maxLength: 20 }), discountArbitrary, percentArbitrary)
  .map(([lines, discount, taxRate]) => ({ lines, ...discount, taxRate }));

function assertForAllInputs(assertion) {
  fc.assert(fc.property(inputArbitrary, assertion), PROPERTY_OPTIONS);
}

function buildInput(overrides) {
  return { discountType: 'none', discountValue: 0, taxRate: 0, ...overrides };
}

test.each(totalsVectors)('matches the exact-fraction vector $name', ({ expected, ...input }) => {
  expect(computeDocumentTotals(input)).toEqual(expected);
});

test('three lines of 10.10 at 5% have a tax of 1.52', () => {
  const lines = Array(3).fill({ quantity: 1, rateMinor: 1010, taxable: true });
  expect(computeDocumentTotals(buildInput({ lines, taxRate: 5 })).taxTotal).toBe(152);
});

test('3 × 45.00 with 60.00 off and 21% tax totals 90.75', () => {
  const lines = [{ quantity: 3, rateMinor: 4500, taxable: true }];
  const input = buildInput({ lines, discountType: 'amount', discountValue: 6000, taxRate: 21 });
  expect(computeDocumentTotals(input).total).toBe(9075);
});

test('every total is a non-negative integer', () => {
  assertForAllInputs((input) =>
    Object.values(computeDocumentTotals(input)).every(
      (value) => Number.isSafeInteger(value) && value >= 0,
    ),
  );
});

test('the total equals the subtotal minus the discount plus the tax', () => {
  assertForAllInputs((input) => {
    const { subtotal, discountTotal, taxTotal, total } = computeDocumentTotals(input);
    expect(total).toBe(subtotal - discountTotal + taxTotal);
  });
});

test('the subtotal equals the sum of the printed line amounts', () => {
  assertForAllInputs((input) => {
    const expectedSubtotal = input.lines.reduce((sum, line) => sum + computeLineAmount(line), 0);
    expect(computeDocumentTotals(input).subtotal).toBe(expectedSubtotal);
  });
});

test('the discount never exceeds the subtotal', () => {
  assertForAllInputs((input) => {
    const { subtotal, discountTotal } = computeDocumentTotals(input);
    expect(discountTotal).toBeLessThanOrEqual(subtotal);
  });
});

test('the order of the lines does not change the totals', () => {
  assertForAllInputs((input) => {
    const reversedInput = { ...input, lines: [...input.lines].reverse() };
    expect(computeDocumentTotals(reversedInput)).toEqual(computeDocumentTotals(input));
  });
});

test('a document with no taxable line has no tax', () => {
  assertForAllInputs((input) => {
    const lines = input.lines.map((line) => ({ ...line, taxable: false }));
    expect(computeDocumentTotals({ ...input, lines }).taxTotal).toBe(0);
  });
});
