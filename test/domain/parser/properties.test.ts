import fc from 'fast-check';

import { amountMinorSchema, percentSchema } from '@/domain/fieldSchemas';
import { LINE_UNITS, lineContentSchema } from '@/domain/lineItem';
import { computeLineAmount } from '@/domain/totals';

import { loadDictationCases, parseText } from './support';

const PARAMETERS = { seed: 20270310, numRuns: 300 };

const fixtureTexts = loadDictationCases().map(({ text }) => text);
const fixtureWord = fc.constantFrom(...fixtureTexts.flatMap((text) => text.split(' ')));
const extremeNumber = fc.constantFrom('0', '$0', '0.0001', '1/0', '999%', '9'.repeat(400));

function joinWords(word, maxLength) {
  return fc.array(word, { maxLength, size: 'max' }).map((words) => words.join(' '));
}

const partlyTypedText = fc
  .tuple(fc.constantFrom(...fixtureTexts), fc.nat(200))
  .map(([text, length]) => text.slice(0, length));

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  partlyTypedText,
  joinWords(fixtureWord, 40),
  joinWords(fc.oneof(fixtureWord, extremeNumber), 12),
);

const anyContext = fc.record({
  currency: fc.constantFrom('USD', 'JPY', 'BHD'),
  locale: fc.constantFrom('en-US', 'en-GB', 'de-DE'),
});

function checkEveryJob(checkJob) {
  fc.assert(
    fc.property(anyText, anyContext, (text, context) => {
      checkJob(parseText(text, context));
    }),
    PARAMETERS,
  );
}

test('returns only valid lines, for any text', () => {
  checkEveryJob(({ lines }) => {
    for (const line of lines) {
      expect(lineContentSchema.safeParse(line).error).toBeUndefined();
      expect(LINE_UNITS).toContain(line.unit);
      expect(line.description).not.toBe('');
      expect(line.needsReview).toBe(line.reviewReason !== undefined);
    }
  });
});

test('returns only valid document fields, for any text', () => {
  checkEveryJob(({ taxRate = 0, amountPaidMinor = 0, discount, dueDate = '2027-03-10' }) => {
    const discountSchema = discount?.type === 'percent' ? percentSchema : amountMinorSchema;
    expect(discountSchema.safeParse(discount?.value ?? 0).error).toBeUndefined();
    expect(percentSchema.safeParse(taxRate).error).toBeUndefined();
    expect(amountMinorSchema.safeParse(amountPaidMinor).error).toBeUndefined();
    expect(dueDate >= '2027-03-10').toBe(true);
  });
});

test('never drops a stated amount without a flag', () => {
  // These words take an amount back on purpose.
  const retraction = /^(no|not|sorry|actually|scratch|wait|mean|make|waived|free|included|n\/c)\b/i;
  const words = joinWords(
    fixtureWord.filter((word) => !retraction.test(word)),
    10,
  );

  fc.assert(
    fc.property(words, words, (before, after) => {
      const { lines, discount, amountPaidMinor, notes } = parseText(`${before} $7919.37, ${after}`);

      const amounts = lines.flatMap((line) => [line.rateMinor, computeLineAmount(line)]);
      const flaggedTexts = lines.filter((line) => line.needsReview).map((line) => line.sourceText);
      const isBilled = [...amounts, discount?.value, amountPaidMinor].includes(791937);
      return isBilled || [...flaggedTexts, notes].join().includes('7919.37');
    }),
    PARAMETERS,
  );
});

test('reads any list of plain items exactly, with or without punctuation', () => {
  const item = fc.record({
    name: fc.constantFrom('outlets', 'ball valves', 'bags of mulch', 'widgets'),
    quantity: fc.integer({ min: 2, max: 999 }),
    rateMinor: fc.integer({ min: 1, max: 999_999 }),
  });
  const separator = fc.constantFrom(' ', ', ', ' and ', '. ', '\n');
  const formatItem = ({ name, quantity, rateMinor }) =>
    `${quantity} ${name} at $${(rateMinor / 100).toLocaleString('en-US')} each`;

  fc.assert(
    fc.property(fc.array(item), separator, (items, separatorText) => {
      const { lines } = parseText(items.map(formatItem).join(separatorText));

      expect(lines).toMatchObject(
        items.map(({ quantity, rateMinor }) => ({ quantity, rateMinor, needsReview: false })),
      );
    }),
    PARAMETERS,
  );
});

test.each([
  ['lower', (text) => text.toLowerCase()],
  ['upper', (text) => text.toUpperCase()],
])('bills the same amounts for every fixture in %s case', (_, changeCase) => {
  const getAmounts = (text) => parseText(text).lines.map(computeLineAmount).filter(Boolean).join();

  expect(fixtureTexts.filter((text) => getAmounts(changeCase(text)) !== getAmounts(text))).toEqual(
    [],
  );
});
