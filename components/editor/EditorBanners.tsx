import type { ReactElement } from 'react';

import { ConflictCopyBanner } from '@/components/sync/ConflictCopyBanner';
import { Banner } from '@/components/ui/Banner';
import { countRemainingInvoices } from '@/domain/quota';
import { useEditorState } from '@/hooks/editor/EditorContext';
import { useQuota } from '@/hooks/useQuota';

export function EditorBanners(): ReactElement | null {
  const quota = useQuota();
  const type = useEditorState((state) => state.input.type);
  const savedNumber = useEditorState((state) => state.savedDocument?.number);

  if (savedNumber) return <ConflictCopyBanner label={savedNumber} />;
  if (type === 'estimate' || quota === null || countRemainingInvoices(quota) > 0) return null;

  return (
    <Banner
      title="No free invoices left this month"
      message="Keep working on this one. Saving it will show your options."
    />
  );
}
