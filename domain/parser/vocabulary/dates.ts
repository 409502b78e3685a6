import {
  createPhraseSet,
  createPhraseTable,
  createWordSet,
  joinAlternatives,
} from '@/domain/parser/phrase';

export const MONTHS = createWordSet(`
  january february march april may june july august september october november december
  jan feb mar apr jun jul aug sep sept oct nov dec
`);

export const WEEKDAYS = createWordSet(`
  monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri sat
`);

const MONTH = joinAlternatives(MONTHS);
const WEEKDAY = joinAlternatives(WEEKDAYS);
const PREPOSITION = 'in|within|on|by|at|before|upon';

export const DUE_PREFIXES = createPhraseSet(
  `make? it? payment|payments|balance|invoice|total? is? due date? ,|is? ${PREPOSITION}? the?`,
  'due no later than the?',
  `payment? do|dew|payable ${PREPOSITION} the?`,
  'payment|pay in|within|by|on|upon the?',
  'payment? terms ,|are|is? due? on|upon?',
);

/** Complete without a prefix. Their number is the period. */
export const NET_TERMS = createPhraseSet(
  'payment? terms? ,|are|is? net -? <number>|<quantity>',
  'give? him|her|them? <quantity> to pay',
  '<quantity> terms|net',
);

/** `calendar` phrases go to chrono-node, as do dates with a day number. */
export const DATE_PHRASES = createPhraseTable<
  'today' | 'period' | 'weekEnd' | 'monthEnd' | 'calendar'
>([
  ['today', 'receipt|now|immediately|today', 'right away|now', 'when received'],
  ['period', 'next? <quantity>', '<quantity> time'],
  ['weekEnd', 'end of the|this? week', 'eow'],
  ['monthEnd', 'end of the|this|next? month', `end of ${MONTH}`, 'month end', 'eom'],
  ['calendar', 'tomorrow', `this|next? coming? ${WEEKDAY}`, 'next week|month'],
]);

/** After a day number: "the first of next month". The value is the least number of months ahead. */
export const MONTH_REFERENCES = createPhraseTable([
  [0, 'of the|this month'],
  [1, 'of next month'],
]);
