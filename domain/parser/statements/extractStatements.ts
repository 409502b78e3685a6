import { mergeSpans, type Token, type Tokens } from '@/domain/parser/token';
import type { ParserContext } from '@/domain/parser/types';

import { extractHeadings } from './extractHeadings';
import { readDiscount, readPayment, readTaxRate } from './readAdjustments';
import { readDueDate } from './readDueDate';
import { readLineEdit } from './readLineEdit';
import { readNote, readPaymentTerms } from './readNote';

/** Merges everything that is about the document, and is not an item, into `statement` tokens. */
export function extractStatements(amounts: Tokens, context: ParserContext): Token[] {
  const { currency, clients } = context;
  const statements = mergeSpans(
    amounts,
    (tokens, index, output) =>
      readPaymentTerms(tokens, index, output) ??
      readDueDate(tokens, index, context) ??
      readLineEdit(tokens, index, output) ??
      readTaxRate(tokens, index) ??
      readPayment(tokens, index, output, currency) ??
      readDiscount(tokens, index, output, currency),
  );
  // A note runs until the next statement, and a name inside a note is not the client.
  return extractHeadings(mergeSpans(statements, readNote), clients);
}
