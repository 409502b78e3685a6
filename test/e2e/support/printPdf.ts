import { type Browser, test } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

export interface PrintedPdf {
  pageTexts: string[];
  text: string;
  pageWidthPt: number;
}

/** Prints `html` in Chromium and reads it back. The PDF stays in the test's output directory. */
export async function printPdf(browser: Browser, html: string): Promise<PrintedPdf> {
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.setContent(html);
  const bytes = await page.pdf({
    path: test.info().outputPath('document.pdf'),
    preferCSSPageSize: true,
  });
  await page.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { width } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const { text: pageTexts } = await extractText(pdf);
  return { pageTexts, text: pageTexts.join('\n'), pageWidthPt: Math.round(width) };
}
