// The notation of the vocabulary tables. A pattern is a sequence of token keys separated by spaces:
//   a|b      either key
//   a?       an optional element
//   *        any word
//   <price>  any token of that type
import type { Tokens } from './token';

interface PatternElement {
  keys: ReadonlySet<string>;
  isOptional: boolean;
}

interface Phrase<Value> {
  elements: PatternElement[];
  value: Value;
}

/** Phrases by each key that can start them. `*` cannot start a pattern. */
export type PhraseTable<Value> = ReadonlyMap<string, Phrase<Value>[]>;

export interface PhraseMatch<Value> {
  value: Value;
  end: number;
}

export function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

export function createWordSet(...wordLists: string[]): ReadonlySet<string> {
  return new Set(wordLists.flatMap(splitWords));
}

/** Returns a pattern element that matches any of `words`. */
export function joinAlternatives(words: Iterable<string>): string {
  return [...words].join('|');
}

function parsePattern(pattern: string): PatternElement[] {
  return splitWords(pattern).map((element) => ({
    keys: new Set(element.replace(/\?$/, '').split('|')),
    isOptional: element.endsWith('?'),
  }));
}

function getFirstKeys(elements: PatternElement[]): Set<string> {
  const requiredIndex = elements.findIndex((element) => !element.isOptional);
  return new Set(elements.slice(0, requiredIndex + 1).flatMap((element) => [...element.keys]));
}

/** Each entry is a value followed by the patterns that mean it. */
export function createPhraseTable<Value>(
  entries: readonly (readonly [Value, ...string[]])[],
): PhraseTable<Value> {
  const table = new Map<string, Phrase<Value>[]>();
  for (const [value, ...patterns] of entries) {
    for (const elements of patterns.map(parsePattern)) {
      for (const key of getFirstKeys(elements)) {
        table.set(key, [...(table.get(key) ?? []), { elements, value }]);
      }
    }
  }
  return table;
}

export function createPhraseSet(...patterns: string[]): PhraseTable<true> {
  return createPhraseTable<true>([[true, ...patterns]]);
}

function matchElements(
  elements: PatternElement[],
  elementIndex: number,
  tokens: Tokens,
  index: number,
): number | undefined {
  const element = elements[elementIndex];
  if (!element) return index;
  const token = tokens[index];
  const isMatch =
    token && (element.keys.has(token.key) || (token.type === 'word' && element.keys.has('*')));
  const end = isMatch ? matchElements(elements, elementIndex + 1, tokens, index + 1) : undefined;
  if (end !== undefined || !element.isOptional) return end;
  return matchElements(elements, elementIndex + 1, tokens, index);
}

/** Returns the longest phrase that starts at `index`. Of equally long ones, the first wins. */
export function matchPhrase<Value>(
  table: PhraseTable<Value>,
  tokens: Tokens,
  index: number,
): PhraseMatch<Value> | undefined {
  const phrases = table.get(tokens[index]?.key ?? '');
  if (!phrases) return undefined;
  let longest: PhraseMatch<Value> | undefined;
  for (const { elements, value } of phrases) {
    const end = matchElements(elements, 0, tokens, index);
    if (end !== undefined && end > (longest?.end ?? index)) longest = { value, end };
  }
  return longest;
}

/** Returns the index after the phrase at `index`, or `index` if there is none. */
export function skipPhrase(table: PhraseTable<unknown>, tokens: Tokens, index: number): number {
  return matchPhrase(table, tokens, index)?.end ?? index;
}

export function containsPhrase(table: PhraseTable<unknown>, tokens: Tokens): boolean {
  return tokens.some((_token, index) => matchPhrase(table, tokens, index));
}
