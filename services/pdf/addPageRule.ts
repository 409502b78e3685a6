import { PAGE_MARGIN_PT, PAPER_DIMENSIONS_PT } from '@/domain/region';

import type { PrintJob } from './PdfService';

/** Returns the job's HTML with the page size and margins as CSS, which is how Chromium takes them. */
export function addPageRule({ html, paperSize }: Pick<PrintJob, 'html' | 'paperSize'>): string {
  const { width, height } = PAPER_DIMENSIONS_PT[paperSize];
  const pageRule = `@page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN_PT}pt; }`;
  return html.replace('</head>', `<style>${pageRule}</style></head>`);
}
