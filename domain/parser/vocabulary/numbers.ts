import {
  createPhraseSet,
  createPhraseTable,
  createWordSet,
  splitWords,
} from '@/domain/parser/phrase';

function createNumberMap(words: string, first: number, step = 1): Map<string, number> {
  return new Map(splitWords(words).map((word, index) => [word, first + index * step]));
}

export const SMALL_NUMBERS = createNumberMap(
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`,
  0,
);

export const TENS = createNumberMap(
  'twenty thirty forty fifty sixty seventy eighty ninety',
  20,
  10,
);

export const ORDINALS = createNumberMap(
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`,
  1,
).set('thirtieth', 30);

export const SCALES = new Map(
  Object.entries({ dozen: 12, hundred: 100, thousand: 1e3, grand: 1e3, k: 1e3, million: 1e6 }),
);

/** Stand for a number only before a scale or a unit: "a grand", "a couple of hours". */
export const IMPLIED_NUMBERS = createPhraseTable([
  [1, 'a|an|another', 'a|an|one full|whole|extra|additional'],
  [2, 'a? couple of?'],
]);

export const DENOMINATORS = createPhraseTable([
  [2, '-? half'],
  [3, '-? third|thirds'],
  [4, '-? quarter|quarters|fourths'],
  [8, '-? eighth|eighths'],
]);

export const FRACTION_SYMBOLS = new Map(
  Object.entries({ '½': 1 / 2, '⅓': 1 / 3, '⅔': 2 / 3, '¼': 1 / 4, '¾': 3 / 4 }),
);

export const FRACTION_JOINERS = createPhraseSet('-? and|& -?', '-');

/** Between a fraction and its unit: "three quarters of an hour". */
export const FRACTION_SUFFIXES = createPhraseSet('of? a|an', '-');

export const ZERO_WORDS = createWordSet('oh o zero');

export const PERCENT_SIGNS = createPhraseSet('%|percent|pct', 'per cent');

/** An empty code is any currency: "$" has many owners, and recognizers add it unasked. */
export const CURRENCY_NAMES = createPhraseTable([
  ['', '$|dollar|dollars|buck|bucks|usd|cad|aud|nzd|¥|₹'],
  ['', 'yen|rupees|rand|peso|pesos|francs|dinar|dinars|dirhams|kroner|kr'],
  ['GBP', '£|quid|pound|pounds|gbp'],
  ['EUR', '€|euro|euros|eur'],
]);

/** The currency names that can also precede their number. */
export const CURRENCY_SYMBOLS = createWordSet('$ £ € ¥ ₹ usd cad aud nzd gbp eur');

export const CENT_NAMES = createWordSet('¢ cent cents pence p');

/** Attach to a number without making it a model name: "x5", "net30", "two-man". */
export const NUMBER_AFFIXES = createWordSet('- and x net qty each per p ph pct man person');
