import { formatCalendarDate } from '@/domain/calendarDate';
import type { ClientSnapshot } from '@/domain/client';
import type { Document } from '@/domain/document';
import {
  DOCUMENT_TYPE_LABELS,
  DUE_DATE_LABELS,
  isPayable,
  STATUS_LABELS,
} from '@/domain/documentStatus';
import { formatMoney } from '@/domain/money';
import { computeBalanceDue } from '@/domain/totals';

import { html, type Markup, renderUserText } from './html';

function renderContactDetails({ address, phone, email }: Omit<ClientSnapshot, 'name'>): Markup {
  const contactLine = [phone, email].filter(Boolean).join(' · ');
  return html`${renderUserText(address, 'muted')}${renderUserText(contactLine, 'muted')}`;
}

export function renderHeader(document: Document, logoDataUri: string | null): Markup {
  const business = document.businessSnapshot;
  return html`<header>
    ${logoDataUri && html`<img class="logo" alt="" src="${logoDataUri}" />`}
    <div class="business">
      ${renderUserText(business.name, 'business-name')} ${renderContactDetails(business)}
      ${business.taxId && renderUserText(`Tax ID ${business.taxId}`, 'muted')}
    </div>
    <div class="title">
      <h1>${DOCUMENT_TYPE_LABELS[document.type]}</h1>
      ${renderUserText(document.number, 'strong')}
    </div>
  </header>`;
}

function renderRecipient(label: string, client: ClientSnapshot): Markup {
  return html`<div class="label">${label}</div>
    ${renderUserText(client.name, 'strong')} ${renderContactDetails(client)}`;
}

function renderDate(label: string, date: string, locale: string): Markup {
  return html`<div class="date">
    <div class="label">${label}</div>
    ${formatCalendarDate(date, locale)}
  </div>`;
}

function getHighlight(document: Document, locale: string): { label: string; value: string } {
  const { type, status, currency, total } = document;
  if (type === 'estimate') {
    return { label: 'Estimated total', value: formatMoney(total, currency, locale) };
  }
  if (!isPayable(document)) return { label: 'Status', value: STATUS_LABELS[status].toUpperCase() };
  return { label: 'Amount due', value: formatMoney(computeBalanceDue(document), currency, locale) };
}

/** The recipient, the dates and the amount due. */
export function renderSummary(document: Document, locale: string): Markup {
  const { type, clientSnapshot, issueDate, dueDate } = document;
  const recipientLabel = type === 'invoice' ? 'Bill to' : 'Prepared for';
  const dueLabel = DUE_DATE_LABELS[type];
  const highlight = getHighlight(document, locale);
  return html`<section class="summary">
    <div class="recipient">
      ${clientSnapshot && renderRecipient(recipientLabel, clientSnapshot)}
    </div>
    ${renderDate('Issued', issueDate, locale)} ${dueDate && renderDate(dueLabel, dueDate, locale)}
    <div class="highlight">
      <div class="label">${highlight.label}</div>
      <div class="highlight-value">${highlight.value}</div>
    </div>
  </section>`;
}
