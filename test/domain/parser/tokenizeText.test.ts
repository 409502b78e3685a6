import { joinTokens } from '@/domain/parser/token';
import { tokenizeText } from '@/domain/parser/tokenizeText';

test.each([
  ['keeps a grouped number whole', '$1,250.50, done', '$|1,250.50|,|done'],
  ['separates a unit from its number', '2.5hrs@60', '2.5|hrs|@|60'],
  ['keeps a model whole', 'F-150 5W-30 r134a H11', 'F-150|5W-30|r134a|H11'],
  ['keeps a dimension whole', '2x4s 12x14', '2x4s|12x14'],
  ['separates a multiplier from its number', '2x x5', '2|x|x|5'],
  ['separates an item from its price', 'labor-150', 'labor|-|150'],
  ['keeps the period of a title', 'Mrs. Lee', 'Mrs.|Lee'],
  ['keeps the period of an abbreviation', '9 sq. ft. at 3', '9|sq.|ft.|at|3'],
  ['ends a sentence at an abbreviation before a capital', '2 hrs. Parts', '2|hrs|.|Parts'],
  ['drops list markers', '1. mow\n- edge\n• blow', 'mow|\n|edge|\n|blow'],
  ['drops hesitations', 'um, fix uh the gate', 'fix|the|gate'],
  ['joins a fixed term', 'a grand piano', 'a|grand piano'],
  ['lowers text in capitals, except acronyms', 'NEW GFCI 20A', 'new|GFCI|20A'],
])('%s', (_, text, expectedTokens) => {
  expect(tokenizeText(text).map((token) => token.text)).toEqual(expectedTokens.split('|'));
});

test('joins tokens with their original spacing', () => {
  const text = 'Café door (3/4" gap <5 mm), re-hung';

  expect(joinTokens(tokenizeText(text))).toBe(text);
});
