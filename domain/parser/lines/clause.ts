import { hasNoteCue } from '@/domain/parser/statements/readNote';
import { isAmount, type Token, type TokenOf } from '@/domain/parser/token';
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
  hasNoteCue: boolean;
}

export function createClause(tokens: Token[], separator: Separator): Clause {
  return {
    separator,
    tokens,
    content: tokens.filter(isContent),
    quantities: tokens.filter((token) => token.type === 'quantity'),
    price: tokens.find((token) => token.type === 'price'),
    hasNoteCue: hasNoteCue(tokens),
  };
}

/** Mutates `clause`, because copying it on every merge would take quadratic time. */
export function appendClause(clause: Clause, next: Clause): void {
  for (const token of next.tokens) clause.tokens.push(token);
  for (const token of next.content) clause.content.push(token);
  for (const quantity of next.quantities) clause.quantities.push(quantity);
  clause.price = next.price ?? clause.price;
  clause.hasNoteCue ||= next.hasNoteCue;
}

export function isNote(clause: Clause): boolean {
  return (
    clause.hasNoteCue &&
    !clause.price &&
    (clause.content.length > 0 || clause.tokens.some(isAmount))
  );
}

/** True for "my rate is $60 an hour", which prices other clauses and bills nothing itself. */
export function isGeneralRate({ price, content, quantities }: Clause): boolean {
  return TIME_UNITS.has(price?.unit ?? '') && content.length === 0 && quantities.length === 0;
}
