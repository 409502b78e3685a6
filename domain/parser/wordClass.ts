// Questions about a single word, answered from the vocabulary tables.
import { skipWhile, type Token, type Tokens } from './token';
import {
  BULK_GOODS,
  GENERIC_GOODS,
  MODIFIERS,
  PIECE_GOODS,
  PLACES,
  SUPPLIES,
  SURFACES,
} from './vocabulary/goods';
import { CONNECTIVES, FUNCTION_WORDS, INTRODUCTORY_WORDS, LIGHT_WORDS } from './vocabulary/grammar';
import { TIME_UNITS } from './vocabulary/units';
import {
  FEE_NOUNS,
  IRREGULAR_PAST_VERBS,
  LABOR_NOUNS,
  MATERIAL_VERBS,
  NOUN_VERBS,
  PARTICIPLE_ADJECTIVES,
  PROFESSIONAL_NOUNS,
  RENTAL_NOUNS,
  SERVICE_NOUNS,
  WORK_VERBS,
} from './vocabulary/work';

interface Verb {
  base: string;
  form: 'base' | 'past' | 'gerund';
}

const NOUNS_BY_CLASS = {
  labor: LABOR_NOUNS,
  fee: FEE_NOUNS,
  rental: RENTAL_NOUNS,
  service: SERVICE_NOUNS,
  professional: PROFESSIONAL_NOUNS,
  generic: GENERIC_GOODS,
  bulk: BULK_GOODS,
  supply: SUPPLIES,
  piece: PIECE_GOODS,
  surface: SURFACES,
  place: PLACES,
};

export type NounClass = keyof typeof NOUNS_BY_CLASS;

const MAX_NOUN_PHRASE_LENGTH = 6;

const NOUN_CLASSES = new Map(
  Object.entries(NOUNS_BY_CLASS).flatMap(([nounClass, nouns]) =>
    [...nouns].map((noun) => [noun, nounClass as NounClass]),
  ),
);

/** Lists every regular spelling. The wrong ones ("moveing") are harmless, and match typos. */
function inflectVerb(base: string): [string, Verb][] {
  const stems = [base, base.replace(/e$/, ''), base.replace(/y$/, 'i'), base + base.slice(-1)];
  return [
    [base, { base, form: 'base' }],
    ...stems.flatMap((stem): [string, Verb][] => [
      [`${stem}ed`, { base, form: 'past' }],
      [`${stem}ing`, { base, form: 'gerund' }],
    ]),
  ];
}

const VERBS = new Map<string, Verb>([
  ...[...WORK_VERBS, ...NOUN_VERBS, ...MATERIAL_VERBS].flatMap(inflectVerb),
  ...[...IRREGULAR_PAST_VERBS].map((base): [string, Verb] => [base, { base, form: 'past' }]),
]);

export function getVerb(key: string): Verb | undefined {
  const hasPrefix = key.startsWith('re') || key.startsWith('un');
  return VERBS.get(key) ?? (hasPrefix ? VERBS.get(key.slice(2)) : undefined);
}

/** True for a verb that cannot be read as a noun: "replace", "painted", "regrout". */
export function isWorkVerb(key: string): boolean {
  if (PARTICIPLE_ADJECTIVES.has(key) || NOUN_VERBS.has(key) || MATERIAL_VERBS.has(key))
    return false;
  const form = getVerb(key)?.form;
  return form ? form !== 'gerund' : /..[^e]ed$/.test(key) && !INTRODUCTORY_WORDS.has(key);
}

/** A verb after a noun is itself a noun, unless it is in the past: "dryer repair", "steam cleaned". */
export function endsWithVerb(tokens: Tokens): boolean {
  const verb = getVerb(tokens.at(-1)?.key ?? '');
  return verb !== undefined && (verb.form === 'past' || !isContent(tokens.at(-2)));
}

export function isPlural(key: string): boolean {
  return key.endsWith('s') && /..[^sui]s$/.test(key) && !FUNCTION_WORDS.has(key);
}

export function getSingular(key: string): string {
  if (!isPlural(key)) return key;
  if (/..ies$/.test(key)) return `${key.slice(0, -3)}y`;
  return key.slice(0, /(ch|sh|x|ss)es$/.test(key) ? -2 : -1);
}

export function getNounClass(key: string): NounClass | undefined {
  return NOUN_CLASSES.get(key) ?? NOUN_CLASSES.get(getSingular(key));
}

export function isTradeWord(key: string): boolean {
  return MODIFIERS.has(key) || getNounClass(key) !== undefined || getVerb(key) !== undefined;
}

/** True for a word that is trimmed from the ends of a description. */
export function isFiller({ key }: Token): boolean {
  return FUNCTION_WORDS.has(key) || INTRODUCTORY_WORDS.has(key);
}

/** True for a word that does not end its clause. */
export function isClauseWord({ type, key }: Token): boolean {
  return type === 'word' && !CONNECTIVES.has(key);
}

/** True for the "at" or "is" between two parts of one item. */
export function isLinkingWord(token: Token): boolean {
  return isClauseWord(token) && isFiller(token);
}

/** True for a token that can describe an item by itself. */
export function isContent(token: Token | undefined): boolean {
  if (token?.type === 'word') return !isFiller(token) && !LIGHT_WORDS.has(token.key);
  return token?.type === 'descriptor' || token?.type === 'qualifier' || token?.type === 'terms';
}

/** True for a word that describes nothing by itself. */
export function isEmptyWord(token: Token): boolean {
  return token.type === 'word' && !isContent(token);
}

/** Returns the nouns, adjectives and sizes from `start`. */
export function getNounPhrase(tokens: Tokens, start: number): Token[] {
  const isPart = (token: Token): boolean =>
    isContent(token) || (token.type === 'quantity' && token.role === 'size');
  return tokens.slice(start, skipWhile(tokens, start, isPart, MAX_NOUN_PHRASE_LENGTH));
}

export function isDuration(token: Token | undefined): boolean {
  return token?.type === 'quantity' && TIME_UNITS.has(token.unit) && token.role !== 'size';
}
