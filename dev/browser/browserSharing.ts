import type { SharingService } from '@/services/sharing/SharingService';

import { getCacheFile } from './browserFiles';
import { openPrintDialog } from './browserPdf';

function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

export const browserSharing: SharingService = {
  async shareFile({ uri, mimeType }) {
    const file = getCacheFile(uri);
    if (mimeType === 'application/pdf') await openPrintDialog(await file.text(), file.name);
    else downloadFile(uri, file.name);
  },
};
