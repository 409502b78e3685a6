import type { LineUnit } from '@/domain/lineItem';
import { createPhraseSet, createPhraseTable, createWordSet } from '@/domain/parser/phrase';

const FEET = 'ft|foot|feet';
const YARDS = 'yd|yds|yard|yards';
const METERS = 'm|meter|meters|metre|metres';

export const UNITS = createPhraseTable<LineUnit | 'minute'>([
  ['hr', 'man|labor|billable|more|extra|additional? h|hr|hrs|hour|hours|ours|manhours'],
  ['minute', 'min|mins|minute|minutes'],
  ['day', 'full|business|working|more|extra? day|days'],
  ['week', 'wk|wks|week|weeks'],
  ['month', 'mo|mos|month|months'],
  ['ft', `linear|lineal|lin|running? ${FEET}`, "lf|lft|'|’"],
  ['sq ft', `square|sq ${FEET}`, 'sf|sqft|ft2', 'ft ²'],
  ['yd', `linear? ${YARDS}`],
  ['cu yd', `cubic|cu ${YARDS}`, 'cy|cuyd'],
  ['m', `linear|lineal|running? ${METERS}`, 'lm'],
  ['sq m', `square|sq ${METERS}`, 'sqm|m2', 'm ²'],
  ['gal', 'gal|gals|gallon|gallons'],
  ['L', 'l|ltr|liter|liters|litre|litres'],
  ['lb', 'lb|lbs|pound|pounds'],
  ['kg', 'kg|kgs|kilo|kilos|kilogram|kilograms'],
  ['ton', 'ton|tons|tonne|tonnes'],
  ['mi', 'mi|mile|miles'],
  ['km', 'km|kms|kilometer|kilometers|kilometre|kilometres'],
  ['ea', 'pc|pcs|ea|times'],
]);

/** People shorten a unit when they repeat it: "200 square feet at $3 a foot". */
export const SHORT_UNITS: Partial<Record<LineUnit, LineUnit>> = {
  'sq ft': 'ft',
  'cu yd': 'yd',
  'sq m': 'm',
};

export const MINUTES_PER_HOUR = 60;

export const TIME_UNITS = createWordSet('hr day week month');
export const DISTANCE_UNITS = createWordSet('mi km');

/** After a number above one, the singular marks a size: "50 gallon heater". */
export const SINGULAR_UNITS = createWordSet(
  'minute hour day week month foot yard meter metre gallon liter litre pound ton mile',
);

/** Packaging that is counted as `ea` and stays in the description. */
export const CONTAINERS = createWordSet(`
  bag bale barrel bottle box bucket bundle can carton case coil drum flat jug length load pack pail
  pair pallet piece pint qt quart roll sack set sheet spool square stick tray truckload tube
`);

export const CONTAINER_SUFFIXES = createPhraseSet('for the bag|box|bundle|carton|case|pack|pallet');

/** Other things that a price is per: "$40 a visit". */
export const BILLING_NOUNS = createWordSet(`
  class cut door head item lesson night opening page panel pop room session shot time trip unit
  visit walk window word
`);

/** A number before one of these is never a quantity or a price. */
export const SIZE_WORDS = createWordSet(`
  " ah am amp amps awg btu cc cfm cm coat coats degree degrees ga gang gauge gb gpf gpm grit horse
  horsepower hp inch inches kilowatt kva kw mfd microfarad mil millimeter ml mm oclock ounce oz pack
  phase ply pm pole port prong psi seer speed stage storey story tb volt volts watt watts way year
  years yr ° ”
`);

/** A number after one of these names something: "Cat 6", "suite 200". */
export const NUMBER_LABELS = createPhraseSet(
  '#|number|po|version',
  'rm|bldg|apt|suite|ste|route|highway',
  'model|cat|schedule|sch|group|series|size|type|grade|merv',
  'iphone|ipad|galaxy|pixel|xbox|playstation|ps|silverado|sierra|sprinter',
  'work|purchase order',
  'code|phone|serial|odometer number? is?',
  'lockbox|combination|temperature|pressure is|was|at',
  'set|reset it|thermostat? to',
  'arrived|left|started|finished at',
  'until|till',
);

/** Labels that are also things with a price: "in unit 12", but "condenser unit 2800". */
export const PLACE_LABELS = createWordSet('unit apartment flat room lot building bay');

/** The same, but numbered with one digit: "zone 3", but "bedroom 350". */
export const SEQUENCE_LABELS = createWordSet('floor zone level phase chapter week day bedroom');

export const STREET_SUFFIXES = createWordSet(`
  street st avenue ave road rd lane ln drive dr court ct boulevard blvd place terrace circle way
  crescent close parkway trail
`);

export const CREW_NOUNS = createPhraseSet(
  'guys|men|people|workers|movers|techs|technicians|helpers|laborers|labourers|lads|hands',
  'painters|cleaners|plumbers|electricians|carpenters|installers|roofers|landscapers|mechanics',
  'finishers|framers|masons|welders|tilers|gardeners|apprentices|employees|staff|ladies',
  'man|person crew|team?',
  'crew members?',
  'of us',
);

/** Crews that are named without a leading number. An undefined size is the phrase's number. */
export const CREW_PHRASES = createPhraseTable([
  [undefined, 'a? crew|team of <number>'],
  [2, 'me|myself and|plus a|my|one helper|apprentice|partner|assistant'],
]);

/** A crew of two, if its hours follow: "me and Joe 4 hours". */
export const SPEAKER_WITH_COMPANION = createPhraseSet('me|myself and * worked|did|spent? ,?');

/** These suggest a crew without stating its size: "Joe and I". */
export const COMPANION_CUES = createPhraseSet('and i|me|myself');

/** After a measure: "3 hours each", "8 hours a day". */
export const PER_ITEM_SUFFIXES = createPhraseSet(
  'each|apiece|ea',
  'a|per|each|/ day|week|month|visit|session|man|person|guy|piece|time',
);

export const ROUND_TRIP_SUFFIXES = createPhraseSet('each way');

export const COUNT_PREFIXES = createPhraseSet('qty|quantity ,|of|is?', 'x|times');

/** After a measure, these make it a size: "6 feet high". */
export const SIZE_ADJECTIVES = createWordSet('tall high deep wide thick');

/** Numbers that name a time or a position in a series. */
export const NUMBER_IDIOMS = createPhraseSet(
  'at <number> in the morning|afternoon|evening',
  'at <number> at night',
  'payment|installment|visit|session|part|day|week|stage|draw <number> of <number>',
);

const BEDROOMS = 'bed|beds|bedroom|bedrooms|br|bd|bdrm';
const BATHROOMS = 'bath|baths|bathroom|bathrooms|ba';

/** The size of a property, if its numbers are small: "3 bed 2 bath", but not "350 bedroom 200 bath". */
export const PROPERTY_SIZES = createPhraseSet(
  `<number> ${BEDROOMS} ,|/|and? <number> ${BATHROOMS}`,
  '<number> bed|bedroom|br|car|acre house|home|apartment|condo|flat|unit|property|garage|lot',
);

export const DIMENSIONS = createPhraseSet(
  '<number> by <number>|<quantity>|twos|threes|fours|sixes|eights|tens|twelves',
  '<number> x <number>',
  '<number> by|x <number> by|x <number>',
  // Counting aloud, or a code said digit by digit.
  '<number> ,? <number> ,? <number> <number>?',
);
