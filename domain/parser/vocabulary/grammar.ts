import { createPhraseSet, createPhraseTable, createWordSet } from '@/domain/parser/phrase';

export const ARTICLES = createWordSet('a an');

export const DETERMINERS = createWordSet(
  'a an the my our his her their your this these those some another both all',
);

/** Follow a verb, and hardly ever a noun. */
export const OBJECT_STARTS = createWordSet(...DETERMINERS, 'it them');

export const SUBJECTS = createWordSet(
  'i we he she they you ive weve im ill id theyve theyre hes shes',
);

export const NEGATIONS = createWordSet('dont not');

/** Separate two items, or join two parts of one description. */
export const CONNECTIVES = createWordSet('and & + plus also then but');

export const PREPOSITIONS = createWordSet(`
  for of to in on at @ with by from under over around behind into per about as since because
`);

/** Complete a verb: "haul away", "tear off". */
export const PARTICLES = createWordSet('up down out off away');

/** Grammar and conversation that no description starts or ends with. */
const FILLERS = createWordSet(`
  " ' - / = actually again already alright am anyway approximately are arent basically be been being
  could did do even going gonna had has have here heres hey hi him is isnt it its itself just lets
  like maybe me now oh ok okay only oops please probably roughly so sorry still that thats them
  there theres today too us was were where which will would x yeah yep yes yesterday yet ~ ’ “ ”
`);

export const FUNCTION_WORDS: ReadonlySet<string> = new Set(
  [DETERMINERS, SUBJECTS, CONNECTIVES, PREPOSITIONS, FILLERS].flatMap((words) => [...words]),
);

/** Introduce an item or its amount, and are trimmed from both ends of a description. */
export const INTRODUCTORY_WORDS = createWordSet(`
  add added adding used bought got get need needed spent took take takes came comes cost costs
  charged charging billed billing priced worth total totals say
`);

/** Describe nothing alone, but are kept beside other words: "I charge", but "trip charge". */
export const LIGHT_WORDS = createWordSet(`
  agreed altogether amount balance bill brings charge delivered done drove due each everything extra
  finally finished gave gets give giving grandtotal guess if installed item job last make makes more
  next no normal offer offered one ones out owe owed owes price promised put ran rate regular right
  run runs send should standard subtotal thing think threw throw together told up usual wait want
  wants well went worked
`);

/** Start a remark about the preceding item: "$250 including parts". */
export const QUALIFIERS = createWordSet('<qualifier> including includes incl covers');

/** Carry no meaning wherever they occur. */
export const HESITATIONS = createPhraseSet(
  'um|umm|uh|uhh|er|erm|ah|hmm ,?',
  'you know ,?',
  'lets see ,?',
  'let me see|think ,?',
  'all right ,?',
  'what else',
  'can you',
  'that|thatll should|will? do|be|cover it ,? thanks?',
  'i think|guess|believe',
  'or so',
  'ended up having to',
);

/** Read as one word, because a part of each would otherwise be a number, a unit or a cue. */
export const FIXED_TERMS = createPhraseSet(
  'grand total|piano|pianos|opening',
  'credit card|cards',
  'tax free|return|returns|prep|preparation|filing',
  'yard cleanup|clean|work|waste|debris|sign',
  'meter base|socket|box',
  'foot valve',
  'pump out',
  'flat tire|white|roof|paint|pack',
  'off white|site',
  'bird|safety|pool|fishing net',
  'mineral|calcium|core|pallet deposit',
  'ten|twelve|fourteen two|three wire|romex|cable',
  'zero|five|ten w twenty|thirty|forty',
  'r four ten a',
  'r 22|410|134 a?',
  'one on|to one',
  '2|3|4|5 in 1',
  'feel free',
  'not included',
);

/** Stay in capitals when text that was typed all in capitals is lowered. */
export const ACRONYMS = createWordSet('ac afci emt gfci gfi hoa hvac led llc osb pex pvc seo tv');

/** A period after one of these ends a sentence only before a capital letter. */
export const ABBREVIATIONS = createWordSet(`
  sq cu lin ft yd yds hr hrs min mins gal lb lbs oz qt qts ea pcs in mi approx incl qty no apt ste
  ave rd blvd inc co corp ltd bros jr sr jan feb mar apr aug sept oct nov dec
`);

export type CorrectionStrength = 'weak' | 'medium' | 'strong';

/**
 * Alone, a `weak` marker corrects only the amount directly before it ("wait 24 hours" is an
 * instruction), and a `medium` one any amount. A `strong` one also corrects words.
 */
export const CORRECTION_MARKERS = createPhraseTable<CorrectionStrength>([
  ['weak', 'no|nope|wait', 'hold|hang on', 'call it|that'],
  ['medium', 'actually|sorry|correction', 'oh wait|no', 'wait it|that was'],
  [
    'strong',
    'oops',
    'i mean|meant',
    'or rather',
    'my bad|mistake',
    'lets|better? make that|it|those|them',
    'change that|it to',
    'that|it should be|say',
    'scratch|strike that',
  ],
]);

/** Corrections that name their item: "change the labor to 3 hours". */
export const NAMED_CORRECTIONS = createPhraseSet(
  'change the * *? to <number>|<price>|<quantity>|<percent>',
);

/** The wrong value, repeated after the right one: "$50, not $45". */
export const REJECTED_AMOUNTS = createPhraseSet(
  ',? not <number>|<price>|<quantity>|<percent>',
  ',? instead of <number>|<price>|<quantity>|<percent>',
);

export const RANGE_WORDS = createWordSet('to or -');

/** Recognizers write these for numbers. */
export const NUMBER_HOMOPHONES = new Map(
  Object.entries({ won: 1, to: 2, too: 2, for: 4, fore: 4, ate: 8 }),
);
