// Readers for the statements that change what is owed: tax, discounts and payments.
import { percentSchema } from '@/domain/fieldSchemas';
import { convertToMinorUnits } from '@/domain/parser/minorUnits';
import { matchPhrase } from '@/domain/parser/phrase';
import { type AmountToken, isAmount, type Span, type Tokens } from '@/domain/parser/token';
import {
  DISCOUNT_REMARKS,
  DISCOUNTS,
  PARTIAL_DISCOUNT_SCOPES,
  PAYMENT_REMARKS,
  PAYMENTS,
  TAX_RATES,
} from '@/domain/parser/vocabulary/statements';

import { readScope } from './readLineEdit';
import { createStatementSpan, matchStatement, skipRemark } from './statementSpan';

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
  const match = matchStatement(DISCOUNTS, tokens, index, output);
  if (!match) return undefined;
  // A document has one discount for all of its lines, so "10% off the labor" cannot be applied.
  const scope = matchPhrase(PARTIAL_DISCOUNT_SCOPES, tokens, match.end);
  const end = skipRemark(tokens, scope?.end ?? match.end, DISCOUNT_REMARKS);
  const type = match.amount?.type === 'percent' ? 'percent' : 'amount';
  const value =
    type === 'percent' ? getPercent(match.amount) : getMinorUnits(match.amount, currency);
  return value === undefined || (scope && type === 'percent')
    ? createStatementSpan(end, { reviewReason: 'unclearDiscount' })
    : createStatementSpan(end, { fields: { discount: { type, value } } });
}

export function readPayment(
  tokens: Tokens,
  index: number,
  output: Tokens,
  currency: string,
): Span | undefined {
  const match = matchStatement(PAYMENTS, tokens, index, output);
  if (!match) return undefined;
  const { amount } = match;
  if (match.value === 'cost') {
    return (
      amount && { end: tokens.indexOf(amount, index) + 1, meaning: { ...amount, type: 'price' } }
    );
  }
  const amountPaidMinor = match.value === 'received' ? getMinorUnits(amount, currency) : undefined;
  const end = skipRemark(tokens, match.end, PAYMENT_REMARKS);
  return amountPaidMinor === undefined
    ? createStatementSpan(end, { reviewReason: 'unclearPayment' })
    : createStatementSpan(end, { fields: { amountPaidMinor } });
}
