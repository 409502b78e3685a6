import type { LineKind } from '@/domain/lineItem';
import { getKey, skipWhile, type Token, type Tokens } from '@/domain/parser/token';
import { CONNECTIVES, OBJECT_STARTS, PARTICLES } from '@/domain/parser/vocabulary/grammar';
import { CONTAINERS, DISTANCE_UNITS, TIME_UNITS } from '@/domain/parser/vocabulary/units';
import {
  ACTIVITY_SUFFIXES,
  MATERIAL_VERBS,
  TREATMENT_VERBS,
} from '@/domain/parser/vocabulary/work';
import {
  getNounClass,
  getSingular,
  getVerb,
  isContent,
  isFiller,
  isWorkVerb,
  type NounClass,
} from '@/domain/parser/wordClass';

/** A `surface` or `unlisted` noun is goods, unless it continues the work of the line before it. */
export type DescriptionClass = 'work' | 'fee' | 'goods' | 'surface' | 'unlisted';

const CLASS_BY_NOUN: Record<NounClass, DescriptionClass> = {
  labor: 'work',
  service: 'work',
  professional: 'work',
  place: 'work',
  fee: 'fee',
  rental: 'fee',
  generic: 'goods',
  bulk: 'goods',
  supply: 'goods',
  piece: 'goods',
  surface: 'surface',
};

function isNamingWord(token: Token): boolean {
  return token.type === 'word' && isContent(token) && !/\d/.test(token.key);
}

/** Returns the keys of the first phrase, which ends with its head: "oil filter" for the truck. */
function getFirstPhrase(tokens: Tokens): string[] {
  const start = tokens.findIndex(isNamingWord);
  const isPart = (token: Token, index: number): boolean =>
    token.type === 'word'
      ? !isFiller(token) || CONNECTIVES.has(token.key) || tokens[index - 1]?.type === 'quantity'
      : token.type === 'descriptor' || token.type === 'quantity';
  return tokens
    .slice(start, skipWhile(tokens, start, isPart))
    .filter((token) => token.type === 'word' && !isFiller(token) && !PARTICLES.has(token.key))
    .map(({ key }) => key);
}

function getHeadClass(phrase: string[]): NounClass | undefined {
  const head = phrase.at(-1) ?? '';
  const listedClass = getNounClass(phrase.slice(-2).join('_')) ?? getNounClass(head);
  if (listedClass) return listedClass;
  const singular = getSingular(head);
  if (CONTAINERS.has(singular) || MATERIAL_VERBS.has(singular)) return 'supply';
  const isActivity =
    getVerb(singular) || ACTIVITY_SUFFIXES.some((suffix) => singular.endsWith(suffix));
  return isActivity ? 'service' : undefined;
}

/** Any word that takes an object is a verb: "drain the spa", "put up shelves". */
function startsWithVerb(tokens: Tokens): boolean {
  const wordIndex = tokens.findIndex(isNamingWord);
  return (
    OBJECT_STARTS.has(getKey(tokens, wordIndex + 1)) ||
    tokens.slice(0, wordIndex + 1).some(({ key }) => isWorkVerb(key) || PARTICLES.has(key))
  );
}

/** True if a word before the head acts on it: "paint trim", but not "paint rollers". */
function hasVerbBeforeHead(phrase: string[], headClass: NounClass | undefined): boolean {
  const [first = '', ...modifiers] = phrase.slice(0, -1);
  if (headClass === 'supply' || headClass === 'bulk' || headClass === 'fee') return false;
  if (MATERIAL_VERBS.has(first) && headClass === 'surface') return true;
  const isVerb = (key: string): boolean => getVerb(key) !== undefined && !MATERIAL_VERBS.has(key);
  return isVerb(first) || modifiers.some((key) => isVerb(key) && key !== 'treated');
}

export function classifyDescription(tokens: Tokens): DescriptionClass {
  const phrase = getFirstPhrase(tokens);
  const headClass = getHeadClass(phrase);
  if (headClass === 'generic') return 'goods';
  // "Shut off valve" is goods, but "tear off" and "take down fence" are work.
  const hasParticle = PARTICLES.has(getKey(tokens, tokens.findIndex(isNamingWord) + 1));
  const isWork =
    startsWithVerb(tokens) ||
    hasVerbBeforeHead(phrase, headClass) ||
    (hasParticle && headClass !== 'supply' && headClass !== 'bulk') ||
    tokens.some(({ type }) => type === 'qualifier');
  if (isWork) return 'work';
  return headClass ? CLASS_BY_NOUN[headClass] : 'unlisted';
}

/** Returns the class of bare nouns that, after the work in `tokens`, are more of that work. */
export function getContinuedClass(tokens: Tokens): DescriptionClass | undefined {
  if (tokens.some(({ key }) => getNounClass(key) === 'professional')) return 'unlisted';
  const isTreatment = ({ key }: Token): boolean =>
    TREATMENT_VERBS.has(getVerb(getSingular(key))?.base ?? '');
  return tokens.some(isTreatment) ? 'surface' : undefined;
}

export function classifyKind(
  tokens: Tokens,
  unit: string,
  continuedClass: DescriptionClass | undefined,
): LineKind {
  const hasNoun = (nounClass: NounClass): boolean =>
    tokens.some(({ key }) => getNounClass(key) === nounClass);
  if (hasNoun('labor')) return 'labor';
  const descriptionClass = classifyDescription(tokens);
  if (unit === 'hr' || unit === 'day') {
    return descriptionClass === 'fee' && hasNoun('rental') ? 'service' : 'labor';
  }
  if (TIME_UNITS.has(unit) || DISTANCE_UNITS.has(unit) || !tokens.some(isContent)) return 'service';
  return ['work', 'fee', continuedClass].includes(descriptionClass) ? 'service' : 'material';
}
