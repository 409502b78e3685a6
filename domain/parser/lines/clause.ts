import { hasNoteCue } from '@/domain/parser/statements/readNote';
import type { Token, TokenOf } from '@/domain/parser/token';
import { TIME_UNITS } from '@/domain/parser/vocabulary/units';
import { isContent } from '@/domain/parser/wordClass';

/** What precedes a clause, from the tightest binding to the loosest. */
export const SEPARATORS = ['connective', 'none', 'comma', 'sentence'] as const;
export type Separator = (typeof SEPARATORS)[number];

export type Quantity = TokenOf<'quantity'>;
export type Price = TokenOf<'price'>;

/** A run of tokens with at most one price. The other fields summarize `tokens`. */
export interface Clause {
  separator: Separator;
  /** Starts with the separator's own tokens. */
  tokens: Token[];
  content: Token[];
  quantities: Quantity[];
  price?: Price;
  hasPercent: boolean;
  hasNoteCue: boolean;
}

export function createClause(tokens: Token[], separator: Separator): Clause {
  return {
    separator,
    tokens,
    content: tokens.filter(isContent),
    quantities: tokens.filter((token) => token.type === 'quantity'),
    price: tokens.find((token) => token.type === 'price'),
    hasPercent: tokens.some((token) => token.type === 'percent'),
    hasNoteCue: hasNoteCue(tokens),
  };
}

/** Mutates `clause`, because copying it on every merge would take quadratic time. */
export function appendClause(clause: Clause, next: Clause): void {
  for (const token of next.tokens) clause.tokens.push(token);
  for (const token of next.content) clause.content.push(token);
  for (const quantity of next.quantities) clause.quantities.push(quantity);
  clause.price = next.price ?? clause.price;
  clause.hasPercent ||= next.hasPercent;
  clause.hasNoteCue ||= next.hasNoteCue;
}

/** False for a quantity that is, or can be, a size or a crew. */
export function isDefinite({ role }: Quantity): boolean {
  return role !== 'size' && role !== 'possibleSize' && role !== 'crew';
}

export function isNote(clause: Clause): boolean {
  return clause.hasNoteCue && !clause.price && !isEmpty(clause);
}

export function isEmpty({ content, quantities, price, hasPercent }: Clause): boolean {
  return content.length === 0 && quantities.length === 0 && !price && !hasPercent;
}

/** Text with no item at all is more likely stray speech than a note for the client. */
export function partitionClauses(clauses: readonly Clause[]): { items: Clause[]; notes: Clause[] } {
  const items = clauses.filter((clause) => !isNote(clause) && !isEmpty(clause));
  const notes = clauses.filter(isNote);
  return items.length > 0 ? { items, notes } : { items: notes, notes: [] };
}

/** True for "my rate is $60 an hour", which prices other clauses and bills nothing itself. */
export function isGeneralRate({ price, content, quantities }: Clause): boolean {
  return TIME_UNITS.has(price?.unit ?? '') && content.length === 0 && quantities.length === 0;
}
