import { createPhraseSet, createPhraseTable, createWordSet } from '@/domain/parser/phrase';
import type { ParsedJob } from '@/domain/parser/types';

export interface Heading {
  type?: ParsedJob['type'];
  /** What follows is a name: `likely` unless it looks like work, `possible` if it looks like one. */
  name?: 'likely' | 'possible';
}

const VERB = 'create|make|start|write|draft|prepare|generate|send|give|want|put';
const CREATE = `${VERB}? up|together? me|this|it|that? a|an|the? new|quick?`;
const INVOICE = `${CREATE} invoice|inv|bill`;
const ESTIMATE = `${CREATE} estimate|est|quote|quotation|bid|proposal|quoting`;
const RECIPIENT = 'is|it|this|that|goes? out? for|to? ,?';

export const HEADINGS = createPhraseTable<Heading>([
  // These mention a document without being a heading.
  [
    {},
    'free|original|previous|per|water|electric|utility|dump the? estimate|quote|invoice|bill',
    'estimate|quote fee|charge',
    'this|the? estimate|quote is? good|valid|includes|covers|does|doesnt|expires|assumes|excludes',
    'i|we|will|ill bill|estimate|invoice|quote',
    'off|on|to|of|from the|this bill|invoice',
    'the bill',
  ],
  [{ name: 'likely' }, 'bill to ,?'],
  [{ type: 'invoice', name: 'possible' }, `${INVOICE} ,|.`],
  [{ type: 'estimate', name: 'possible' }, `${ESTIMATE} ,|.`],
  [{ type: 'invoice', name: 'likely' }, `${INVOICE} ${RECIPIENT}`],
  [{ type: 'estimate', name: 'likely' }, `${ESTIMATE} ${RECIPIENT}`],
  [
    { name: 'likely' },
    'client|customer|clients|customers name? is|,',
    'client|customer name',
    'this|that|job one? is|was for',
    'this ones for',
    'this|it one? goes|going to',
    'send|make it|this out? to',
  ],
  [{ name: 'possible' }, 'job? for ,?', 'to ,', 'client|customer|charge|send|give'],
]);

export const TITLES = createWordSet('mr mrs ms miss mister missus dr doctor prof pastor rev st');

/** Join two parts of a name: "Harrow and Pike", "Church of the Pines". */
export const NAME_JOINERS = createWordSet('and & of de la van von der');

/** End a business name that has no capital letters to mark its end. */
export const BUSINESS_SUFFIXES = createWordSet(`
  academy apartments associates association bakery bistro brewery brewing brothers builders cafe
  center church clinic co company construction corp dental diner family farm farms fitness grill
  group gym hoa holdings homes hotel inc inn llc logistics ltd management market media motors
  offices partners properties publishing realty rentals restaurant salon school services shop sons
  store studio supply yoga
`);

/** Belong to a name although a comma or a lower-case letter comes first. */
export const NAME_ENDINGS = createPhraseSet(',? inc|llc|ltd|jr|sr', 'family');

/** Capitalized, but not clients: "pads for Honda Civic". */
export const BRANDS = createWordSet(`
  audi bmw chevy chevrolet dodge ford gmc honda hyundai jeep kia lexus mazda mercedes nissan ram
  peugeot deere kubota stihl husqvarna microsoft
  subaru tesla toyota volvo vw bosch carrier delta ge kenmore kohler lennox lg maytag moen nest rheem
  samsung trane whirlpool ikea google facebook instagram wordpress christmas easter
`);
