import sortBy from 'lodash/sortBy';
import Papa from 'papaparse';

import { getDecimalSeparator } from '../decimal';
import type { Document } from '../document';
import { DOCUMENT_TYPE_LABELS, STATUS_LABELS } from '../documentStatus';
import { formatPlainAmount } from '../money';
import { computeBalanceDue } from '../totals';

type CsvDocument = Omit<Document, 'lines'>;

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Text such as `0042`, `3-12` or `1E5`, which a spreadsheet converts to a number or a date. */
const NUMERIC_TEXT_PATTERN = /^\d[\d\s.,:/e-]*$/i;
/** A spreadsheet displays these digits unchanged. */
const PLAIN_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

/** Only a sent invoice is owed. */
function computeAmountOwed(document: CsvDocument): number {
  const isOwed = document.type === 'invoice' && document.status === 'sent';
  return isOwed ? computeBalanceDue(document) : 0;
}

/** A leading apostrophe makes a spreadsheet treat the cell as text. */
function escapeText(text = ''): string {
  const isConverted = NUMERIC_TEXT_PATTERN.test(text) && !PLAIN_INTEGER_PATTERN.test(text);
  return isConverted || FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

type CellFormatter = (document: CsvDocument, decimalSeparator: string) => string;

function createAmountFormatter(getAmountMinor: (document: CsvDocument) => number): CellFormatter {
  return (document, decimalSeparator) =>
    formatPlainAmount(getAmountMinor(document), document.currency).replace('.', decimalSeparator);
}

const COLUMNS: Record<string, CellFormatter> = {
  Type: ({ type }) => DOCUMENT_TYPE_LABELS[type],
  Number: ({ number }) => escapeText(number),
  Status: ({ status }) => STATUS_LABELS[status],
  'Issue date': ({ issueDate }) => issueDate,
  'Due date': ({ dueDate }) => dueDate ?? '',
  Client: ({ clientSnapshot }) => escapeText(clientSnapshot?.name),
  'Client email': ({ clientSnapshot }) => escapeText(clientSnapshot?.email),
  Currency: ({ currency }) => currency,
  Subtotal: createAmountFormatter(({ subtotal }) => subtotal),
  Discount: createAmountFormatter(({ discountTotal }) => discountTotal),
  'Tax rate (%)': ({ taxRate }, decimalSeparator) => String(taxRate).replace('.', decimalSeparator),
  Tax: createAmountFormatter(({ taxTotal }) => taxTotal),
  Total: createAmountFormatter(({ total }) => total),
  'Already paid': createAmountFormatter(({ amountPaidMinor }) => amountPaidMinor),
  'Still owed': createAmountFormatter(computeAmountOwed),
  Notes: ({ notes }) => escapeText(notes),
};

/** One row for each document, oldest first, with the separators that `locale` uses. */
export function formatDocumentsCsv(documents: readonly CsvDocument[], locale: string): string {
  const decimalSeparator = getDecimalSeparator(locale);
  const formatters = Object.values(COLUMNS);
  const rows = sortBy(documents, ['issueDate', 'createdAt']).map((document) =>
    formatters.map((formatCell) => formatCell(document, decimalSeparator)),
  );
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return (
    BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS), ...rows], { delimiter, quotes: true })
  );
}
