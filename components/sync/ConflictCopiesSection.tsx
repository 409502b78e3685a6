import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { removeConflictSuffix } from '@/domain/conflictCopy';
import type { ConflictCopy } from '@/domain/sync/syncDetails';

import { SyncItemList } from './SyncItemList';

export function ConflictCopiesSection({ copies }: { copies: ConflictCopy[] }): ReactElement | null {
  if (copies.length === 0) return null;
  return (
    <>
      <SectionHeader title="Conflict copies" value={String(copies.length)} />
      <SyncItemList
        items={copies}
        getSubtitle={({ label }) => `Older version of ${removeConflictSuffix(label)}`}
      />
      <Text variant="caption" tone="muted" className="px-1">
        When something is changed in two places, the newer change is kept and the older one is saved
        as a copy. Rename or delete a copy to take it off this list.
      </Text>
    </>
  );
}
