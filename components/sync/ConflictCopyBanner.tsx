import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { isConflictCopy, removeConflictSuffix } from '@/domain/conflictCopy';

interface ConflictCopyBannerProps {
  /** A document's number, or a client's or preset's name. */
  label: string;
}

export function ConflictCopyBanner({ label }: ConflictCopyBannerProps): ReactElement | null {
  if (!isConflictCopy(label)) return null;
  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      title="This is a conflict copy"
      message={`${removeConflictSuffix(label)} was changed in two places. The newer change was kept, and this copy holds the older one. Take what you need, then rename or delete it.`}
    />
  );
}
