import { useState } from 'react';

import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/RuntimeContext';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { PrintJob } from '@/services/pdf/PdfService';

export const PDF_ERROR_MESSAGE = 'Could not create PDF, try again';

type ExportMethod = 'share' | 'print';

interface PdfExport {
  /** The export in progress, if any. */
  activeMethod: ExportMethod | null;
  /** Resolves to whether the PDF was created. */
  exportPdf: (method: ExportMethod) => Promise<boolean>;
}

/** Sharing never marks a document sent: the system does not say whether the user canceled. */
export function usePdfExport(job: PrintJob | null): PdfExport {
  const { pdf, sharing } = useServices();
  const runExclusive = useExclusiveAction();
  const [activeMethod, setActiveMethod] = useState<ExportMethod | null>(null);

  async function sharePdf(printJob: PrintJob): Promise<void> {
    const uri = await pdf.createPdf(printJob);
    await sharing
      .shareFile({ uri, mimeType: 'application/pdf', dialogTitle: printJob.fileName })
      .catch(() => showToast('Could not open sharing, try again', { tone: 'error' }));
  }

  async function runExport(method: ExportMethod): Promise<boolean> {
    if (!job) return false;
    setActiveMethod(method);
    try {
      await (method === 'share' ? sharePdf(job) : pdf.printPdf(job));
      return true;
    } catch {
      showToast(PDF_ERROR_MESSAGE, { tone: 'error' });
      return false;
    } finally {
      setActiveMethod(null);
    }
  }

  return { activeMethod, exportPdf: (method) => runExclusive(() => runExport(method)) };
}
