import type { Branding } from '@/domain/branding';
import type { Document } from '@/domain/document';
import { PAPER_DIMENSIONS_PT, type PaperSize } from '@/domain/region';

import { renderDocumentStyles } from './documentStyles';
import { formatDocumentTitle } from './documentTitle';
import { html } from './html';
import { renderHeader, renderSummary } from './renderHeader';
import { renderLines } from './renderLines';
import { renderRemarks } from './renderRemarks';
import { renderTotals } from './renderTotals';

const CSS_PIXELS_PER_POINT = 96 / 72;
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

export interface RenderOptions {
  locale: string;
  paperSize: PaperSize;
  /** Null without Pro. */
  branding: Branding | null;
}

/** Returns the static, self-contained page that both the preview and the PDF show. */
export function renderDocumentHtml(
  document: Document,
  { locale, paperSize, branding }: RenderOptions,
): string {
  const pageWidthPx = Math.round(PAPER_DIMENSIONS_PT[paperSize].width * CSS_PIXELS_PER_POINT);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${String(pageWidthPx)}" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${formatDocumentTitle(document)}</title>
        ${renderDocumentStyles(branding?.accentColor)}
      </head>
      <body>
        ${renderHeader(document, branding?.logoDataUri ?? null)} ${renderSummary(document, locale)}
        ${renderLines(document, locale)} ${renderTotals(document, locale)}
        ${renderRemarks(document)}
      </body>
    </html>`.source;
}
