import { type ReactElement, useState } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowList } from '@/components/ui/RowList';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import type { Client } from '@/domain/client';
import { useSelectableClients } from '@/hooks/clients/useClientQueries';

import { ClientContactRow } from './ClientContactRow';

interface ClientPickerListProps {
  selectedClientId: string | null;
  initialQuery: string;
  onSelect: (client: Client | null) => void;
  onAdd: (name: string) => void;
}

export function ClientPickerList({
  selectedClientId,
  initialQuery,
  onSelect,
  onAdd,
}: ClientPickerListProps): ReactElement {
  const [searchQuery, setSearchQuery] = useState(initialQuery);
  const { items: clients, status, loadNextPage, reload } = useSelectableClients(searchQuery);
  const typedName = searchQuery.trim();
  const canClear = selectedClientId !== null || initialQuery !== '';

  function renderEmptyList(): ReactElement | null {
    if (status === 'pending') return null;
    if (status === 'error')
      return <ErrorState title="Could not load your clients" onRetry={reload} />;
    return (
      <Text tone="muted" className="p-6 text-center">
        {typedName ? 'No saved client has this name.' : 'Clients you add are kept for next time.'}
      </Text>
    );
  }

  return (
    <>
      <SearchField
        label="Search or add a client"
        autoCapitalize="words"
        value={searchQuery}
        onChangeText={setSearchQuery}
      />
      <RowList
        data={clients}
        keyExtractor={({ id }) => id}
        showsVerticalScrollIndicator={false}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <RowGroup className="mb-3">
            <ListRow
              icon="add"
              iconTone="accent"
              title={typedName ? `Add “${typedName}”` : 'New client'}
              numberOfLines={2}
              onPress={() => onAdd(typedName)}
            />
            {canClear && (
              <ListRow
                icon="person-remove-outline"
                title="No client"
                showChevron={false}
                onPress={() => onSelect(null)}
              />
            )}
          </RowGroup>
        }
        ListEmptyComponent={renderEmptyList()}
        renderRow={(client) => (
          <ClientContactRow
            client={client}
            selected={client.id === selectedClientId}
            onPress={() => onSelect(client)}
          />
        )}
      />
    </>
  );
}
