import { useMemo } from 'react';

import { useRegion } from '@/context/RuntimeContext';
import type { Document } from '@/domain/document';
import { useIsPro } from '@/hooks/useEntitlement';
import { useLogo } from '@/hooks/useLogo';
import { useProfile } from '@/hooks/useProfile';
import type { PrintJob } from '@/services/pdf/PdfService';
import { formatPdfFileName } from '@/templates/documentTitle';
import { renderDocumentHtml } from '@/templates/renderDocumentHtml';

/** Renders `document` with the branding of the current entitlement; null while the logo loads. */
export function usePrintJob(document: Document): PrintJob | null {
  const { locale, paperSize } = useRegion();
  const { accentColor } = useProfile();
  const isPro = useIsPro();
  const { data: logoDataUri = null, isPending: isLogoPending } = useLogo();

  return useMemo(() => {
    if (isPro && isLogoPending) return null;
    const branding = isPro ? { accentColor, logoDataUri } : null;
    return {
      html: renderDocumentHtml(document, { locale, paperSize, branding }),
      paperSize,
      fileName: formatPdfFileName(document),
    };
  }, [document, locale, paperSize, isPro, accentColor, logoDataUri, isLogoPending]);
}
