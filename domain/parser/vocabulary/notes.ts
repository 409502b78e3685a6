import { createPhraseSet, createWordSet } from '@/domain/parser/phrase';

export const NOTE_PREFIXES = createPhraseSet(
  'add|make|put|leave|include|please|just? in? a? side|quick? note|notes|memo|ps|nb ,|.? that|saying?',
  'add|put? a? note to|for the? customer|client ,? that?',
  'put|add|write? in|to|for the notes ,? that?',
);

/** An unpriced clause with one of these is a note and not an item. */
export const NOTE_CUES = createPhraseSet(
  '<terms>|warranty|warrantied|warranted|guarantee|guaranteed|valid|expires',
  'recommend|recommended|recommends|suggest|advise|advised|please|pls|thank|thanks|remember|reminder',
  'deposit|upfront|payable|accept|accepted|venmo|zelle|paypal|interest|overdue|completion',
  'supplied|supplying|provided|providing|provides|excludes|excluded',
  'if|unless|until|must|dont|avoid|keep|stay|allow|should|will|ill',
  'half|<percent> down|up|due|now|at|on|when|to',
  'late fee|fees|payment|payments',
  'good for <quantity>',
  'do|does not',
  'notincluded|feelfree|creditcard|creditcards',
  'let it|the|me|us',
  'wait <quantity>',
  'call|text me|us|before|ahead|with',
  'pay|payment|paying by|via|with',
  'cash|check or|only',
  'card fee|surcharge|payments',
  'gate|door|lockbox|alarm|access <descriptor>',
  'next visit|service|appointment|cleaning',
  'be|come|coming back',
  'can start',
  'make sure',
  'customer|client|homeowner|owner|tenant to|wants|asked|declined|supplies|is|was|has',
  'price includes',
  'every|least <quantity>|<descriptor>|day|week|month|year',
  'twice a|per',
  'no * for <quantity>',
  'dry|cure|set|sit for|overnight',
  'is|are|looks|seems good|fine|low|old|worn|extra|under|not|working|running|leaking|failing',
  '<descriptor> old',
  'work|job starts|begins|takes',
  'is|are starting|getting|showing|near',
  'may|might|could be|change|vary|need|take',
  'tested|tests|works|working fine|good|great|ok|okay',
  'no * found',
  'see you',
  'have a good|great|nice',
);

/** A priced line with one of these may be about work that is not being billed. */
export const CONDITION_WORDS = createWordSet(
  'if unless late recommend recommended suggest optional',
);

/** Start a sentence that is a note even if it has a price. */
export const NOTE_OPENERS = createPhraseSet('if', 'i|we|id? recommend|suggest', 'late payments');
