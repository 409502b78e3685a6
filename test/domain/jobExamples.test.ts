import { createJobDraft } from '@/domain/jobDraft';
import { createJobExamples } from '@/domain/jobExamples';
import { computeDocumentTotals } from '@/domain/totals';
import { buildDocumentInput, TODAY } from '@/test/support/builders';

it.each([
  ['USD', 'en-US', [18_500, 259_200]],
  ['GBP', 'en-GB', [18_500, 259_200]],
  ['EUR', 'de-DE', [18_500, 259_200]],
  ['INR', 'en-IN', [18_500, 259_200]],
  ['JPY', 'ja-JP', [185, 2_592]],
])('the examples for %s in %s give exact, unflagged drafts', (currency, locale, expectedTotals) => {
  const target = { baseInput: buildDocumentInput({ currency, lines: [] }), canChangeType: true };
  const context = { referenceDate: TODAY, locale, currency, clients: [], savedLineItems: [] };

  const inputs = createJobExamples(currency, locale).map(
    (example) => createJobDraft(example, target, context).input,
  );

  expect(inputs.map((input) => computeDocumentTotals(input).total)).toEqual(expectedTotals);
  expect(inputs.flatMap(({ lines }) => lines.filter((line) => line.needsReview))).toEqual([]);
});
