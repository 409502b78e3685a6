import { alignTermsWithDueDays, parseTermsDueDays } from '@/domain/paymentTerms';

const STATED_PERIODS = [
  ['Net 30', 30],
  ['2/10 net-45. Thank you!', 45],
  ['Due upon receipt', 0],
  ['Payment is due on receipt', 0],
  ['Please pay within 10 days', 10],
  ['Payable in a week', 7],
  ['Payment due within two weeks', 14],
  ['Due within thirty (30) days', 30],
  ['Due within Forty-Five days', 45],
] as const;

test.each(STATED_PERIODS)('"%s" states %d days', (terms, expectedDueDays) => {
  expect(parseTermsDueDays(terms)).toBe(expectedDueDays);
});

test.each(['', 'Parts are covered for 90 days', 'Cabinet 12', 'Pay within several days'])(
  '"%s" states no period',
  (terms) => {
    expect(parseTermsDueDays(terms)).toBeNull();
  },
);

test.each(STATED_PERIODS)('"%s" still follows the due days after they were 0', (terms) => {
  const alignedTerms = alignTermsWithDueDays(alignTermsWithDueDays(terms, 0), 21);

  expect(parseTermsDueDays(alignedTerms)).toBe(21);
});
