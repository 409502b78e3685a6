import { Mutex } from 'async-mutex';
import { File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_PT, PAPER_DIMENSIONS_PT } from '@/domain/region';
import { resolveFile } from '@/services/files/fileEntries';

import { addPageRule } from './addPageRule';
import type { PdfService, PrintJob } from './PdfService';

export const RENDER_TIMEOUT_MS = 30_000;

/** Only iOS has the `margins` option. Passing it with a `@page` rule could apply both. */
function createPrintOptions(job: PrintJob): FilePrintOptions {
  const pageSize = PAPER_DIMENSIONS_PT[job.paperSize];
  if (Platform.OS === 'android') {
    // Without `textZoom`, the system font scale would change the document's layout.
    return { ...pageSize, html: addPageRule(job), textZoom: 100 };
  }
  return {
    ...pageSize,
    html: job.html,
    margins: {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    },
  };
}

function renderPdf(job: PrintJob): Promise<File> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync timed out after ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    printToFileAsync(createPrintOptions(job))
      .then(({ uri }) => resolve(new File(uri)))
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

/** iOS rejects with this code when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createPdfService(): PdfService {
  // Concurrent renders can hang on Android.
  const renderMutex = new Mutex();

  function createPdf(job: PrintJob): Promise<string> {
    return renderMutex.runExclusive(async () => {
      const renderedFile = await renderPdf(job);
      const namedFile = resolveFile(Paths.cache, job.fileName);
      await renderedFile.move(namedFile, { overwrite: true });
      return namedFile.uri;
    });
  }

  return {
    createPdf,
    async printPdf(job) {
      try {
        await printAsync({ uri: await createPdf(job) });
      } catch (error) {
        if (!isPrintCancellation(error)) throw error;
      }
    },
  };
}
