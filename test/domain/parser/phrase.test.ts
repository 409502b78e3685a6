import { createPhraseSet, createPhraseTable, matchPhrase } from '@/domain/parser/phrase';
import { tokenizeText } from '@/domain/parser/tokenizeText';

test.each([
  ['sales|state tax', 'state tax', 2],
  ['sales? tax', 'tax', 1],
  ['a *? *? discount', 'a senior discount', 3],
  ['tax rate?', 'tax rate of', 2],
  ['sales tax', 'sales', undefined],
  ['a * discount', 'a, discount', undefined],
])('matches the pattern "%s" in "%s" up to index %s', (pattern, text, expectedEnd) => {
  expect(matchPhrase(createPhraseSet(pattern), tokenizeText(text), 0)?.end).toBe(expectedEnd);
});

test('prefers the longest phrase', () => {
  const table = createPhraseTable([
    ['length', 'square'],
    ['area', 'square feet'],
  ]);

  expect(matchPhrase(table, tokenizeText('square feet'), 0)).toEqual({ value: 'area', end: 2 });
});
