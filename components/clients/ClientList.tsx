import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { RowList } from '@/components/ui/RowList';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SearchField } from '@/components/ui/SearchField';
import { useBottomInset } from '@/components/ui/useBottomInset';
import type { ClientSummary } from '@/domain/clientList';
import { useClientCount, useClientList } from '@/hooks/clients/useClientQueries';

import { ArchivedClientRow } from './ArchivedClientRow';
import { ClientSummaryRow } from './ClientSummaryRow';

interface ClientListProps {
  archived: boolean;
  /** Replaces the search field and the list while there are no such clients. */
  emptyState: ReactElement;
  footer?: ReactElement;
}

export function ClientList({ archived, emptyState, footer }: ClientListProps): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const { items: clients, status, loadNextPage, reload } = useClientList(searchQuery, archived);
  const clientCount = useClientCount(archived);
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<ClientSummary>>(null);
  useScrollToTop(listRef);
  const Row = archived ? ArchivedClientRow : ClientSummaryRow;

  function handleSearchChange(text: string): void {
    listRef.current?.scrollToTop({ animated: false });
    setSearchQuery(text);
  }

  function renderPlaceholder(): ReactElement | null {
    if (status === 'pending') return <LoadingState label="Loading clients" />;
    if (status === 'error')
      return <ErrorState title="Could not load your clients" onRetry={reload} />;
    if (clientCount === 0) return emptyState;
    if (searchQuery === '') return null;
    return (
      <EmptyState
        icon="search-outline"
        title="No matching clients"
        message="Check the spelling, or try part of the name."
      />
    );
  }

  return (
    <>
      {clientCount !== 0 && (
        <View className="px-4 pb-3 pt-1">
          <SearchField
            label={archived ? 'Search archived clients' : 'Search clients'}
            value={searchQuery}
            onChangeText={handleSearchChange}
          />
        </View>
      )}
      {clients.length === 0 || status === 'error' ? (
        <ScrollBody>
          {renderPlaceholder()}
          {footer}
        </ScrollBody>
      ) : (
        <RowList
          ref={listRef}
          data={clients}
          keyExtractor={({ id }) => id}
          renderRow={(client) => <Row client={client} />}
          onEndReached={loadNextPage}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset }}
          ListFooterComponent={footer}
        />
      )}
    </>
  );
}
