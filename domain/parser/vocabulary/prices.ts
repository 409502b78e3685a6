import { createPhraseSet, createPhraseTable, createWordSet } from '@/domain/parser/phrase';
import type { PriceTerms } from '@/domain/parser/token';

const ABOUT = 'about|around|like|roughly|only|just?';
const FLAT_RATE = 'flat|fixed rate|fee|price';
const RATE_IS = `rate ,|is|was|of? ${ABOUT}`;

/** Before a number, these make it a price. */
export const PRICE_PREFIXES = createPhraseTable<PriceTerms>([
  [{ basis: 'rate' }, `at|@|x|times ${ABOUT}`, `at? a|my|the? ${RATE_IS}`],
  [{ basis: 'rate', unit: 'hr' }, `at? an|my? hourly ${RATE_IS}`, 'hourly is|at?'],
  [{ basis: 'rate', unit: 'day' }, `at? a|my? day|daily ${RATE_IS}`],
  [{ basis: 'rate', unit: 'ea' }, 'each one? is|was|at|costs|cost'],
  [{ basis: 'flat' }, 'for|at a flat', `for|at? a? ${FLAT_RATE} ,|of|is|was?`],
  [
    { basis: 'total' },
    `for|= ${ABOUT}`,
    'for? a? total of',
    `came|comes|come out? to ${ABOUT}`,
    'totaling|totalling',
    'call it',
  ],
  [
    {},
    'i|we charge|bill',
    `is|was|are|were|cost|costs|runs|ran|charged|thats me|us|him|her|them? ${ABOUT}`,
  ],
]);

/** After a number, these make it a price. A unit ("an hour", "/ft") is read from `UNITS`. */
export const PRICE_SUFFIXES = createPhraseTable<PriceTerms>([
  [
    { basis: 'rate', unit: 'ea' },
    '/|for|flat? each|ea|apiece',
    'flat per *',
    'for each one',
    'each time',
  ],
  [
    { basis: 'rate', unit: 'hr', crewBasis: 'person' },
    'per|a|/ man|person|mover per|an|/? hour|hr',
    'per|a|/ manhour',
    'each per|an hour',
  ],
  [{ basis: 'rate', unit: 'hr' }, 'hourly|ph', 'p / h', 'and|in hour'],
  [{ basis: 'flat' }, FLAT_RATE, 'flat', 'lump sum'],
  [
    { basis: 'total' },
    'in? total',
    'altogether',
    'all in|together|told',
    'for all|both of them|it|those',
    'for both|everything',
    'for the lot|pair|set|bunch',
    'for all <number>',
    'for the whole thing|job|lot',
  ],
]);

export const PER_WORDS = createWordSet('per /');

/** Between a quantity and its rate. */
export const RATE_SIGNS = createWordSet('at @ x times');

/** After a rate, these say whom it pays. */
export const CREW_BASES = createPhraseTable<PriceTerms['crewBasis']>([
  ['person', 'each|apiece|ea', 'per|a|each|/ man|person|guy|head|mover|worker|tech|cleaner'],
  ['crew', 'for the whole? crew|team', 'for both|all of? us?', 'combined'],
]);

/** Phrases that stand in for a price. */
export const PRICE_SUBSTITUTES = createPhraseTable<PriceTerms['basis']>([
  [
    'free',
    'at? no extra|additional? charge|cost',
    'n / c',
    'nc|foc|waived|complimentary|comped|gratis|freebie',
    'waived with the? repair|service',
    'for free',
    'free of charge',
    'is|was|its|thats|ones free',
    'is|was|its|thats|ones|, on the house',
    'didnt|wont|not charge|charging',
  ],
  [
    'pending',
    'price|cost? is? tbd|tbc|tba',
    'price|cost? is? to be determined|confirmed|decided|quoted|priced',
    'price|pricing|cost is? pending|unknown|later',
    'price|pricing to follow|come',
    'no price|cost yet',
    'dont|not have|know|sure of|on|about? a|the price|cost|number',
    'havent|not priced',
    'get|give|send you|him|her|them? a|the price',
    'price|cost? depends on *? *? *?',
    'will|ill|to price|quote it|that later|separately',
    'need|have to get|check|look up? a|the price',
  ],
  ['repeated', 'at? the? same hourly? rate|price'],
]);

/** Stand in for a price of zero only at the end of a clause: not in "lead free solder". */
export const FREE_WORDS = createWordSet('free included');

/** A price that has only these words repeats a sum and is not an item. */
export const TOTAL_WORDS = createWordSet(
  '= total grandtotal subtotal altogether together balance owes owe owed everything comes',
);

/** Say what one price covers. They are neither items nor two items joined by "and". */
export const QUALIFIER_PHRASES = createPhraseSet(
  'parts|materials|material and|&|+|/ labor|labour included?',
  'labor|labour|time and|&|+|/ parts|materials|material included?',
  'parts|materials|supplies|labor|labour|paint|tax|vat|all|everything is|are? included',
);

/** Before a price, these say that another price contains or replaces it. */
export const OVERLAP_CUES = createPhraseSet(
  'including|includes|incl a|an|the|my|about? <price>',
  'normally|usually|originally|quoted *? <price>',
  'marked|reduced|round|rounded it? up|down|off? to <price>',
  'capped <price>',
);

/** These name a part of the time worked. */
export const PARTIAL_TIME_CUES = createPhraseSet('first|last hour|day|week|month|<quantity>');
