// Readers for the statements that change what is owed: tax, discounts and payments.
import { percentSchema } from '@/domain/fieldSchemas';
import { convertToMinorUnits } from '@/domain/parser/minorUnits';
import { matchPhrase } from '@/domain/parser/phrase';
import {
  type AmountToken,
  isAmount,
  skipWhile,
  type Span,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import {
  AMOUNT_FIRST_DISCOUNTS,
  AMOUNT_FIRST_PAYMENTS,
  DISCOUNT_REASONS,
  DISCOUNTS,
  PAYMENT_DETAILS,
  PAYMENTS,
  TAX_RATES,
} from '@/domain/parser/vocabulary/statements';
import { isTradeWord } from '@/domain/parser/wordClass';

import { readScope } from './readLineEdit';
import { createStatementSpan, isAtItemStart, skipRemark } from './statementSpan';

/** Above this, a bare number after "tax" is more likely an amount than a rate. */
const MAX_BARE_TAX_RATE = 25;

function getPercent(amount: AmountToken | undefined): number | undefined {
  return amount?.ambiguity ? undefined : percentSchema.safeParse(amount?.value).data;
}

function getMinorUnits(amount: AmountToken | undefined, currency: string): number | undefined {
  if (!amount || amount.type === 'percent' || amount.ambiguity) return undefined;
  return convertToMinorUnits(amount.value, currency);
}

export function readTaxRate(tokens: Tokens, index: number): Span | undefined {
  const end = matchPhrase(TAX_RATES, tokens, index)?.end;
  if (!end) return undefined;
  const amount = tokens.slice(index, end).find(isAmount);
  const isRate =
    amount?.type === 'percent' || (amount?.type === 'number' && amount.value <= MAX_BARE_TAX_RATE);
  const taxRate = isRate ? getPercent(amount) : undefined;
  if (taxRate === undefined) return createStatementSpan(end, { reviewReason: 'unclearTax' });

  const scope = readScope(tokens, end);
  return createStatementSpan(scope?.end ?? end, {
    fields: { taxRate },
    lineEdit: scope && { action: 'limitTaxTo', keys: scope.value },
  });
}

export function readDiscount(
  tokens: Tokens,
  index: number,
  output: Tokens,
  currency: string,
): Span | undefined {
  const reasonEnd = skipWhile(
    tokens,
    index,
    ({ key }) => DISCOUNT_REASONS.has(key) && key !== 'discount' && key !== 'coupon',
    3,
  );
  const amountFirst = matchPhrase(AMOUNT_FIRST_DISCOUNTS, tokens, index);
  const match =
    matchPhrase(DISCOUNTS, tokens, reasonEnd) ??
    (amountFirst && isAtItemStart(output) && !isAmount(tokens[amountFirst.end])
      ? amountFirst
      : undefined);
  if (!match) return undefined;

  const amount = tokens.slice(index, match.end).find(isAmount);
  const type = amount?.type === 'percent' ? 'percent' : 'amount';
  const value = type === 'percent' ? getPercent(amount) : getMinorUnits(amount, currency);
  const end = skipRemark(tokens, match.end, DISCOUNT_REASONS);
  // A document has one discount for all lines, so "10% off the labor" cannot be applied.
  const namesItem = ({ key }: Token): boolean => isTradeWord(key) && !DISCOUNT_REASONS.has(key);
  const isPartial =
    type === 'percent' &&
    tokens[match.end]?.key === 'on' &&
    tokens.slice(match.end, end).some(namesItem);
  return value === undefined || isPartial
    ? createStatementSpan(end, { reviewReason: 'unclearDiscount' })
    : createStatementSpan(end, { fields: { discount: { type, value } } });
}

export function readPayment(
  tokens: Tokens,
  index: number,
  output: Tokens,
  currency: string,
): Span | undefined {
  const amountFirst = matchPhrase(AMOUNT_FIRST_PAYMENTS, tokens, index);
  const match =
    matchPhrase(PAYMENTS, tokens, index) ??
    (amountFirst && isAtItemStart(output) ? amountFirst : undefined);
  if (!match) return undefined;
  // In "parts $45 deposit paid $200", the first amount is the price of the parts.
  if (isAmount(tokens[index]) && !isAtItemStart(output) && isAmount(tokens[match.end]))
    return undefined;

  const amount = tokens.slice(index, match.end).find(isAmount);
  if (match.value === 'cost')
    return amount && { end: match.end, meaning: { ...amount, type: 'price' } };
  const amountPaidMinor = match.value === 'received' ? getMinorUnits(amount, currency) : undefined;
  const end = skipRemark(tokens, match.end, PAYMENT_DETAILS);
  return amountPaidMinor === undefined
    ? createStatementSpan(end, { reviewReason: 'unclearPayment' })
    : createStatementSpan(end, { fields: { amountPaidMinor } });
}
