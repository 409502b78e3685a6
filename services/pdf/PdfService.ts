import type { PaperSize } from '@/domain/region';

export interface PrintJob {
  /** A whole HTML document with no `@page` rule: the adapter applies the page size and margins. */
  html: string;
  paperSize: PaperSize;
  fileName: string;
}

export interface PdfService {
  /** Writes the PDF to the cache directory under `job.fileName` and returns its URI. */
  createPdf(job: PrintJob): Promise<string>;
  /** Opens the system's print dialog. Canceling it is not an error. */
  printPdf(job: PrintJob): Promise<void>;
}
