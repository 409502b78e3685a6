import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatDecimal } from '@/domain/decimal';
import { formatCount } from '@/domain/formatCount';
import type { SyncDetails } from '@/domain/sync/syncDetails';
import type { SyncEntity } from '@/domain/syncEntity';

import { SYNC_ITEM_CONTENT } from './syncItemContent';

const ROW_ENTITIES: readonly SyncEntity[] = ['document', 'client', 'preset', 'profile'];

interface SyncedDataSectionProps {
  details: SyncDetails;
  hasServerCopy: boolean;
}

function getTitle(entity: SyncEntity, { recordCounts }: SyncDetails): string {
  return entity === 'profile' ? 'Profile and logo' : formatCount(recordCounts[entity], entity);
}

function renderStateChip(entity: SyncEntity, details: SyncDetails): ReactElement | null {
  const pendingCount = details.pendingCounts[entity];
  const rejectedCount = details.rejectedItems.filter(
    (item) => (item.entity === 'logo' ? 'profile' : item.entity) === entity,
  ).length;
  if (pendingCount > 0) {
    return <Chip tone="info" label={`${formatDecimal(pendingCount, 'en-US')} waiting`} />;
  }
  if (rejectedCount > 0) {
    return <Chip tone="warning" label={`${formatDecimal(rejectedCount, 'en-US')} to fix`} />;
  }
  const isEmpty = entity !== 'profile' && details.recordCounts[entity] === 0;
  return isEmpty ? null : <Chip tone="success" icon="checkmark" label="Synced" />;
}

export function SyncedDataSection({
  details,
  hasServerCopy,
}: SyncedDataSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title="What sync covers" />
      <RowGroup>
        {ROW_ENTITIES.map((entity) => (
          <ListRow
            key={entity}
            icon={SYNC_ITEM_CONTENT[entity].icon}
            title={getTitle(entity, details)}
            trailing={hasServerCopy && renderStateChip(entity, details)}
          />
        ))}
      </RowGroup>
    </>
  );
}
