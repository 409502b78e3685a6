import { addPageRule } from '@/services/pdf/addPageRule';
import type { PdfService } from '@/services/pdf/PdfService';

import { browserFiles } from './browserFiles';

const PRINT_FRAME_ID = 'print-frame';

/** The hidden frame stays in the page until the next job, because the dialog reads from it. */
export async function openPrintDialog(html: string, fileName: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.title = fileName;
  frame.srcdoc = html;
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // "Save as PDF" takes its file name from the title of the top-level page.
  const appTitle = document.title;
  document.title = fileName;
  frame.contentWindow?.print();
  document.title = appTitle;
}

/** A page cannot write a PDF, so the file holds the HTML, and sharing it opens the print dialog. */
export const browserPdf: PdfService = {
  createPdf: (job) => browserFiles.writeCacheFile(job.fileName, addPageRule(job)),
  printPdf: (job) => openPrintDialog(addPageRule(job), job.fileName),
};
