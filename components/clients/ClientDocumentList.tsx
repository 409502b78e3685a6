import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DocumentRow } from '@/components/documents/DocumentRow';
import { ConflictCopyBanner } from '@/components/sync/ConflictCopyBanner';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowList } from '@/components/ui/RowList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useBottomInset } from '@/components/ui/useBottomInset';
import type { ClientSummary } from '@/domain/clientList';
import type { DocumentSummary } from '@/domain/documentList';
import { formatCount } from '@/domain/formatCount';
import { useClientDocuments } from '@/hooks/clients/useClientQueries';
import { useToday } from '@/hooks/useClock';

import { ClientCard } from './ClientCard';
import { ClientContactDetails } from './ClientContactDetails';

interface ClientDocumentListProps {
  client: ClientSummary;
  onMenuPress: (document: DocumentSummary) => void;
}

/** The scrolling body of the client page: the client's details, then their documents. */
export function ClientDocumentList({ client, onMenuPress }: ClientDocumentListProps): ReactElement {
  const { items: documents, status, loadNextPage, reload } = useClientDocuments(client.id);
  const today = useToday();
  const bottomInset = useBottomInset();
  const hasDocuments = client.documentCount > 0;

  return (
    <RowList
      data={documents}
      keyExtractor={({ id }) => id}
      renderRow={(document) => (
        <DocumentRow document={document} today={today} hideClient onMenuPress={onMenuPress} />
      )}
      onEndReached={loadNextPage}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset }}
      ListHeaderComponent={
        <View className="gap-3 pb-3 pt-1">
          <ConflictCopyBanner label={client.name} />
          <ClientCard client={client} />
          <ClientContactDetails client={client} />
          <SectionHeader
            title={hasDocuments ? formatCount(client.documentCount, 'document') : 'Documents'}
          />
          {!hasDocuments && (
            <RowGroup>
              <ListRow
                icon="document-text-outline"
                title="Nothing billed yet"
                subtitle="Invoices and estimates appear here."
              />
            </RowGroup>
          )}
        </View>
      }
      ListFooterComponent={
        status === 'error' ? <ErrorState title="Could not load documents" onRetry={reload} /> : null
      }
    />
  );
}
