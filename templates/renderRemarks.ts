import type { Document } from '@/domain/document';
import { isPayable } from '@/domain/documentStatus';

import { estimateRowCount } from './estimateRowCount';
import { html, type Markup, renderUserText } from './html';

const COLUMN_CHARACTERS_PER_ROW = 32;
/** Longer text takes the page's full width instead of one column. */
const MAX_COLUMN_ROW_COUNT = 8;

interface Remark {
  label: string;
  text: string;
}

function renderRemark({ label, text }: Remark): Markup {
  const fitsColumn = estimateRowCount(text, COLUMN_CHARACTERS_PER_ROW) <= MAX_COLUMN_ROW_COUNT;
  return html`<div class="remark ${fitsColumn ? 'unbroken' : 'wide-remark'}">
    <div class="label">${label}</div>
    ${renderUserText(text)}
  </div>`;
}

/** Payment instructions, terms and notes. */
export function renderRemarks(document: Document): Markup | null {
  const { paymentInstructions } = document.businessSnapshot;
  const remarks = [
    { label: 'How to pay', text: isPayable(document) ? paymentInstructions : '' },
    { label: 'Terms', text: document.terms },
    { label: 'Notes', text: document.notes },
  ].filter(({ text }) => text !== '');
  return remarks.length > 0 ? html`<footer>${remarks.map(renderRemark)}</footer>` : null;
}
