import type { LineUnit } from '@/domain/lineItem';
import type { ReviewReason } from '@/domain/reviewReason';

import type { ParsedJob } from './types';

export interface Amount {
  value: number;
  /** `scale`: "four fifty" is 450 or 4.50. `value`: any other doubt, such as a range. */
  ambiguity?: 'scale' | 'value';
}

export interface PriceTerms {
  /**
   * `rate` multiplies a quantity, `total` is divided by it, and `flat` leaves it in the
   * description. `free` ("no charge"), `pending` ("price TBD") and `repeated` ("same rate") have
   * the value 0. Undefined when the text does not say.
   */
  basis?: 'rate' | 'total' | 'flat' | 'free' | 'pending' | 'repeated';
  unit?: LineUnit;
  crewBasis?: 'person' | 'crew';
}

export interface QuantityTerms {
  /** `ea` for a count. */
  unit: LineUnit;
  /**
   * - `size`: describes the item ("a 50 gallon heater").
   * - `possibleSize`: a quantity only if a rate needs one ("2 gal primer").
   * - `crew`: a number of workers.
   * - `perItem`: multiplies another quantity ("3 hours each").
   * - `afterRate`: counts the item of the preceding rate ("$45 each, and there are 12").
   */
  role?: 'size' | 'possibleSize' | 'crew' | 'perItem' | 'afterRate';
}

export type DocumentFields = Omit<ParsedJob, 'lines' | 'notes'>;

/** An instruction about the lines that `keys` name, or about the preceding line if it is empty. */
export interface LineEdit {
  action: 'remove' | 'exemptFromTax' | 'limitTaxTo';
  keys: string[];
}

/** A part of the text that is about the document and is not an item. */
export interface Statement {
  fields?: DocumentFields;
  note?: string;
  lineEdit?: LineEdit;
  /** Makes the statement a flagged line. */
  reviewReason?: ReviewReason;
}

export type Meaning =
  | { type: 'word' }
  | { type: 'break' }
  // A number that belongs to the description: a size, model, address or date. One that may
  // instead be an amount has an `ambiguity`.
  | ({ type: 'descriptor' } & Pick<Amount, 'ambiguity'>)
  // Says what a price covers: "parts and labor".
  | { type: 'qualifier' }
  // A condition of payment. Its amount is for the notes and is not billed.
  | { type: 'terms' }
  // A number whose role is not known yet.
  | ({ type: 'number' } & Amount)
  | ({ type: 'percent' } & Amount)
  | ({ type: 'price'; currency?: string } & Amount & PriceTerms)
  | ({ type: 'quantity' } & Amount & QuantityTerms)
  | ({ type: 'statement' } & Statement);

export type Token = Meaning & {
  /** What phrases match: a lower-case word, `,` or `.` for a break, otherwise `<type>`. */
  key: string;
  text: string;
  /** Index of the first character in the job text. */
  offset: number;
  hasSpaceBefore: boolean;
};

export type TokenOf<Type extends Token['type']> = Extract<Token, { type: Type }>;
export type AmountToken = TokenOf<'number' | 'percent' | 'price' | 'quantity'>;
export type Tokens = readonly Token[];

/** The meaning of the tokens from a given index up to, but excluding, `end`. */
export interface Span {
  end: number;
  meaning: Meaning;
}

/** `output` holds the already merged tokens that precede `index`. */
type SpanReader = (tokens: Tokens, index: number, output: Tokens) => Span | undefined;

export function getKey(tokens: Tokens, index: number): string {
  return tokens[index]?.key ?? '';
}

/** Returns the index after `key` if it is at `index`, else `index`. */
export function skipKey(tokens: Tokens, index: number, key: string): number {
  return getKey(tokens, index) === key ? index + 1 : index;
}

export function isAmount(token: Token | undefined): token is AmountToken {
  return token !== undefined && 'value' in token;
}

export function canBePrice(token: Token | undefined): token is TokenOf<'number' | 'price'> {
  return token?.type === 'price' || token?.type === 'number';
}

/** True at punctuation, at a statement and past either end of the text. */
export function isBoundary(token: Token | undefined): boolean {
  return token === undefined || token.type === 'break' || token.type === 'statement';
}

export function joinTokens(tokens: Tokens): string {
  return tokens.reduce(
    (text, token) => text + (text && token.hasSpaceBefore ? ' ' : '') + token.text,
    '',
  );
}

/**
 * Returns the index after the tokens from `start` that satisfy `predicate`. A reader that runs at
 * every index passes `maxCount`, which keeps its stage linear.
 */
export function skipWhile(
  tokens: Tokens,
  start: number,
  predicate: (token: Token, index: number) => boolean,
  maxCount = Infinity,
): number {
  let index = start;
  for (; index - start < maxCount; index += 1) {
    const token = tokens[index];
    if (!token || !predicate(token, index)) break;
  }
  return index;
}

/** Replaces each span that `readSpan` recognizes with one token, in a single left-to-right pass. */
export function mergeSpans(tokens: Tokens, readSpan: SpanReader): Token[] {
  const output: Token[] = [];
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const span = readSpan(tokens, index, output);
    output.push(span ? createToken(span.meaning, token, tokens.slice(index, span.end)) : token);
    index = span?.end ?? index + 1;
  }
  return output;
}

function createToken(meaning: Meaning, { offset, hasSpaceBefore }: Token, parts: Tokens): Token {
  const text = joinTokens(parts);
  const key = meaning.type === 'word' ? createWordKey(text) : `<${meaning.type}>`;
  return { ...meaning, key, text, offset, hasSpaceBefore };
}

/** Gives "Tune-up" the key `tuneup` and "don't" the key `dont`. A lone symbol is its own key. */
export function createWordKey(text: string): string {
  return text.toLowerCase().replace(/['’. -]/g, '') || text;
}
