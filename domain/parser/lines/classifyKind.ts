import type { LineKind } from '@/domain/lineItem';
import { getKey, skipWhile, type Token, type Tokens } from '@/domain/parser/token';
import { CONNECTIVES, DETERMINERS, PARTICLES } from '@/domain/parser/vocabulary/grammar';
import { CONTAINERS, DISTANCE_UNITS, TIME_UNITS } from '@/domain/parser/vocabulary/units';
import { ACTIVITY_SUFFIXES, TREATMENT_VERBS } from '@/domain/parser/vocabulary/work';
import {
  getNounClass,
  getSingular,
  getVerb,
  isContent,
  isFiller,
  isWorkVerb,
  type NounClass,
} from '@/domain/parser/wordClass';

/** A `surface` is goods or work, depending on the lines around it. */
type DescriptionClass = 'work' | 'fee' | 'goods' | 'surface';

const CLASS_BY_NOUN: Record<NounClass, DescriptionClass> = {
  labor: 'work',
  service: 'work',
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
  if (CONTAINERS.has(singular)) return 'supply';
  const isActivity =
    getVerb(singular) || ACTIVITY_SUFFIXES.some((suffix) => singular.endsWith(suffix));
  return isActivity ? 'service' : undefined;
}

/** Any word that takes an object is a verb: "drained the spa", "put up shelves". */
function startsWithVerb(tokens: Tokens): boolean {
  const contentIndex = tokens.findIndex(isNamingWord);
  const nextKey = getKey(tokens, contentIndex + 1);
  return (
    DETERMINERS.has(nextKey) ||
    PARTICLES.has(nextKey) ||
    tokens.slice(0, contentIndex + 1).some(({ key }) => isWorkVerb(key) || PARTICLES.has(key))
  );
}

export function classifyDescription(tokens: Tokens): DescriptionClass {
  const phrase = getFirstPhrase(tokens);
  const headClass = getHeadClass(phrase);
  if (headClass === 'generic') return 'goods';
  if (startsWithVerb(tokens) || tokens.some(({ type }) => type === 'qualifier')) return 'work';
  // "Paint trim" is work, but "paint rollers" and "spray paint" are goods.
  const hasVerb = phrase
    .slice(0, -1)
    .some((key, index) =>
      index === 0 ? getVerb(key) : isWorkVerb(key) && getVerb(key)?.form === 'base',
    );
  if (hasVerb && headClass !== 'supply' && headClass !== 'bulk' && headClass !== 'fee')
    return 'work';
  return headClass ? CLASS_BY_NOUN[headClass] : 'goods';
}

/** True for cleaning, painting and the like, which the lines after it can continue. */
export function isSurfaceTreatment(tokens: Tokens): boolean {
  return tokens.some(({ key }) => TREATMENT_VERBS.has(getVerb(getSingular(key))?.base ?? ''));
}

export function classifyKind(tokens: Tokens, unit: string, followsTreatment: boolean): LineKind {
  const hasNoun = (nounClass: NounClass): boolean =>
    tokens.some(({ key }) => getNounClass(key) === nounClass);
  if (hasNoun('labor')) return 'labor';
  const descriptionClass = classifyDescription(tokens);
  if (unit === 'hr' || unit === 'day') {
    return descriptionClass === 'fee' && hasNoun('rental') ? 'service' : 'labor';
  }
  if (TIME_UNITS.has(unit) || DISTANCE_UNITS.has(unit) || !tokens.some(isContent)) return 'service';
  const isGoods =
    descriptionClass === 'goods' || (descriptionClass === 'surface' && !followsTreatment);
  return isGoods ? 'material' : 'service';
}
