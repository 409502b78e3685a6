import { formatPercent } from '@/domain/decimal';
import type { Document } from '@/domain/document';
import { isPayable } from '@/domain/documentStatus';
import { formatMoney } from '@/domain/money';
import { computeBalanceDue } from '@/domain/totals';

import { html, type Markup } from './html';

function renderRow(label: string, amountText: string, className = ''): Markup {
  return html`<div class="totals-row ${className}">
    <div>${label}</div>
    <div class="amount">${amountText}</div>
  </div>`;
}

export function renderTotals(document: Document, locale: string): Markup {
  const { type, discountType, discountValue, discountTotal, taxRate, amountPaidMinor } = document;
  const formatAmount = (amountMinor: number): string =>
    formatMoney(amountMinor, document.currency, locale);

  const rows = [renderRow('Subtotal', formatAmount(document.subtotal))];
  if (discountTotal > 0) {
    const label =
      discountType === 'percent'
        ? `Discount (${formatPercent(discountValue, locale)})`
        : 'Discount';
    rows.push(renderRow(label, `−${formatAmount(discountTotal)}`));
  }
  if (taxRate > 0) {
    rows.push(
      renderRow(`Tax (${formatPercent(taxRate, locale)})`, formatAmount(document.taxTotal)),
    );
  }
  rows.push(renderRow('Total', formatAmount(document.total), 'final-row'));
  if (amountPaidMinor > 0 && (type === 'estimate' || isPayable(document))) {
    rows.push(
      renderRow('Already paid', `−${formatAmount(amountPaidMinor)}`),
      renderRow('Balance due', formatAmount(computeBalanceDue(document)), 'final-row'),
    );
  }
  return html`<section class="totals unbroken">${rows}</section>`;
}
