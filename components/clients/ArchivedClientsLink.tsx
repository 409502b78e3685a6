import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatCount } from '@/domain/formatCount';
import { useClientCount } from '@/hooks/clients/useClientQueries';

export function ArchivedClientsLink(): ReactElement | null {
  const archivedCount = useClientCount(true);
  if (!archivedCount) return null;

  return (
    <RowGroup className="mt-3">
      <ListRow
        icon="archive-outline"
        title="Archived"
        subtitle={formatCount(archivedCount, 'client')}
        onPress={() => router.navigate('/clients/archived')}
      />
    </RowGroup>
  );
}
