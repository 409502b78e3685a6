import type { ReactElement } from 'react';

import { ConflictCopyBanner } from '@/components/sync/ConflictCopyBanner';
import { Banner } from '@/components/ui/Banner';
import { useEditorState } from '@/hooks/editor/EditorContext';
import { useIsQuotaExhausted } from '@/hooks/useQuota';

export function EditorBanners(): ReactElement | null {
  const isQuotaExhausted = useIsQuotaExhausted();
  const type = useEditorState((state) => state.input.type);
  const savedNumber = useEditorState((state) => state.savedDocument?.number);

  if (savedNumber) return <ConflictCopyBanner label={savedNumber} />;
  if (type === 'estimate' || !isQuotaExhausted) return null;

  return (
    <Banner
      title="No free invoices left this month"
      message="Keep working on this one. Saving it will show your options."
    />
  );
}
