import { formatDecimal } from '@/domain/decimal';
import type { Document } from '@/domain/document';
import { LINE_KIND_LABELS, type LineItem } from '@/domain/lineItem';
import { formatMoney } from '@/domain/money';

import { estimateRowCount } from './estimateRowCount';
import { html, type Markup, renderUserText } from './html';

const DESCRIPTION_CHARACTERS_PER_ROW = 50;
/** A taller line may split across pages; moving it whole would leave much of a page blank. */
const MAX_UNBROKEN_ROW_COUNT = 12;

function formatQuantity({ quantity, unit }: LineItem, locale: string): string {
  const quantityText = formatDecimal(quantity, locale);
  return unit === 'ea' ? quantityText : `${quantityText} ${unit}`;
}

function renderLine(line: LineItem, { currency, taxRate }: Document, locale: string): Markup {
  const kindLabel = LINE_KIND_LABELS[line.kind];
  const description = line.description || kindLabel;
  const captions = [
    line.kind !== 'other' && description !== kindLabel && kindLabel,
    taxRate > 0 && !line.taxable && 'No tax',
  ].filter(Boolean);
  const rowCount = estimateRowCount(description, DESCRIPTION_CHARACTERS_PER_ROW);

  return html`<div class="line ${rowCount <= MAX_UNBROKEN_ROW_COUNT && 'unbroken'}">
    <div class="description">
      ${renderUserText(description, 'strong')} ${renderUserText(captions.join(' · '), 'muted')}
    </div>
    <div class="quantity">${formatQuantity(line, locale)}</div>
    <div class="rate">${formatMoney(line.rateMinor, currency, locale)}</div>
    <div class="amount">${formatMoney(line.amountMinor, currency, locale)}</div>
  </div>`;
}

export function renderLines(document: Document, locale: string): Markup | null {
  if (document.lines.length === 0) return null;
  return html`<section>
    <div class="line line-heading">
      <div class="label description">Description</div>
      <div class="label quantity">Qty</div>
      <div class="label rate">Rate</div>
      <div class="label amount">Amount</div>
    </div>
    ${document.lines.map((line) => renderLine(line, document, locale))}
  </section>`;
}
