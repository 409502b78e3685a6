import { getKey, isBoundary, skipWhile, type Token, type Tokens } from '@/domain/parser/token';
import { MODIFIERS } from '@/domain/parser/vocabulary/goods';
import { CONNECTIVES, OBJECT_STARTS, PARTICLES } from '@/domain/parser/vocabulary/grammar';
import { CONTAINERS } from '@/domain/parser/vocabulary/units';
import {
  ACTIVITY_SUFFIXES,
  MATERIAL_VERBS,
  PARTICIPLE_ADJECTIVES,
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

/** True for a word that can name work or goods. */
function isNamingWord(token: Token): boolean {
  const isVerb = getVerb(token.key)?.form === 'base' && !MATERIAL_VERBS.has(token.key);
  return token.type === 'word' && (isContent(token) || isVerb) && !/\d/.test(token.key);
}

function isPhraseWord(word: Token, previous: Token | undefined): boolean {
  if (previous?.type === 'quantity') return !CONTAINERS.has(getSingular(word.key));
  return !isFiller(word) || CONNECTIVES.has(word.key);
}

/** Returns the keys from `start` to the head noun: "oil filter" in "oil filter for the truck". */
function getPhrase(tokens: Tokens, start: number): string[] {
  const isPart = (token: Token, index: number): boolean =>
    token.type === 'word'
      ? isPhraseWord(token, tokens[index - 1])
      : token.type === 'descriptor' || token.type === 'quantity';
  return tokens
    .slice(start, skipWhile(tokens, start + 1, isPart))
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

/** Any word that takes an object is a verb: "bleed the lines", "reweave 6 chairs". */
function takesObject(tokens: Tokens, index: number): boolean {
  const [next, object] = [tokens[index + 1], tokens[index + 2]];
  if (next?.type !== 'quantity' || !object) return OBJECT_STARTS.has(next?.key ?? '');
  // Goods are counted in containers: "shingles 66 bundles".
  const isCountedObject =
    next.unit === 'ea' && isContent(object) && !CONTAINERS.has(getSingular(object.key));
  return isCountedObject && !next.role && !MODIFIERS.has(getKey(tokens, index));
}

/** True if a verb opens the description or one of its parts: "kitchen: replace faucet". */
function hasOpeningVerb(tokens: Tokens, wordIndex: number): boolean {
  return tokens.some(({ key }, index) =>
    index <= wordIndex
      ? isWorkVerb(key) || PARTICLES.has(key)
      : isWorkVerb(key) && isBoundary(tokens[index - 1]) && isContent(tokens[index]),
  );
}

/** A verb before supplies or a fee describes them: "paint rollers", "cleaning fee". */
function canBeWorkedOn(nounClass: NounClass | undefined): boolean {
  return nounClass !== 'supply' && nounClass !== 'bulk' && nounClass !== 'fee';
}

function hasVerbBeforeHead(phrase: string[], headClass: NounClass | undefined): boolean {
  if (!canBeWorkedOn(headClass)) return false;
  return phrase.slice(0, -1).some((key, index) => {
    if (MATERIAL_VERBS.has(key)) return index === 0 && headClass === 'surface';
    return getVerb(key) !== undefined && !PARTICIPLE_ADJECTIVES.has(key);
  });
}

/** True for "tear off" and "form and finish", but not for "pop up emitter" and "sand and salt". */
function isCompoundVerb(
  linkKey: string,
  phrase: string[],
  headClass: NounClass | undefined,
): boolean {
  const [first = '', second] = phrase;
  if (PARTICLES.has(linkKey))
    return !second || (headClass !== undefined && canBeWorkedOn(headClass));
  return CONNECTIVES.has(linkKey) && phrase.slice(0, 2).every(getVerb) && !getNounClass(first);
}

/** A description is work if it has a verb. Otherwise its head noun decides. */
export function classifyDescription(tokens: Tokens): DescriptionClass {
  if (tokens.some(({ type }) => type === 'qualifier')) return 'work';
  const wordIndex = tokens.findIndex(isNamingWord);
  if (wordIndex < 0) return 'unlisted';

  const phrase = getPhrase(tokens, wordIndex);
  const headClass = getHeadClass(phrase);
  const nounClass = headClass ? CLASS_BY_NOUN[headClass] : 'unlisted';
  // These only look like verbs: "repair kit", "install parts".
  if (headClass === 'generic' || (phrase.length === 2 && getNounClass(phrase.join('_'))))
    return nounClass;
  const hasVerb =
    hasOpeningVerb(tokens, wordIndex) ||
    takesObject(tokens, wordIndex) ||
    hasVerbBeforeHead(phrase, headClass) ||
    isCompoundVerb(getKey(tokens, wordIndex + 1), phrase, headClass);
  return hasVerb ? 'work' : nounClass;
}
