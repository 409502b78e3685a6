import { mergeSpans, type SpanReader, type Token, type Tokens } from '@/domain/parser/token';
import type { ParserContext } from '@/domain/parser/types';

import { extractHeadings } from './extractHeadings';
import { readDiscount, readPayment, readTaxRate } from './readAdjustments';
import { readDueDate } from './readDueDate';
import { readLineEdit } from './readLineEdit';
import { readNote, readPaymentTerms } from './readNote';

/** Merges everything that is about the document, and is not an item, into `statement` tokens. */
export function extractStatements(amounts: Tokens, context: ParserContext): Token[] {
  const { currency, clients } = context;
  // A statement ends the open-ended ones of later passes, so the most exact phrases come first.
  const passes: SpanReader[] = [
    (tokens, index, output) =>
      readPaymentTerms(tokens, index, output) ?? readDueDate(tokens, index, context),
    (tokens, index, output) => readLineEdit(tokens, index, output) ?? readTaxRate(tokens, index),
    readNote,
    (tokens, index, output) =>
      readPayment(tokens, index, output, currency) ?? readDiscount(tokens, index, output, currency),
  ];
  return extractHeadings(passes.reduce(mergeSpans, amounts), clients);
}
