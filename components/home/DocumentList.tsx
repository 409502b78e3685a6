import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { DocumentRow } from '@/components/documents/DocumentRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { LIST_BEHAVIOR_PROPS } from '@/components/ui/listBehavior';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { useRegion } from '@/context/RuntimeContext';
import { formatCalendarDate } from '@/domain/calendarDate';
import type { DocumentSummary } from '@/domain/documentList';
import type { HomeOverview } from '@/domain/homeOverview';
import type { UnsavedDraft } from '@/domain/unsavedDraft';
import { useDocumentList } from '@/hooks/home/useDocumentList';
import { useToday } from '@/hooks/useClock';

import { DocumentListHeader } from './DocumentListHeader';
import { EmptyDocumentList } from './EmptyDocumentList';
import { type DocumentListItem, groupByMonth } from './groupByMonth';
import { useListFilter } from './useListFilter';

interface DocumentListProps {
  overview: HomeOverview;
  onMenuPress: (document: DocumentSummary) => void;
  onDiscardDraftPress: (draft: UnsavedDraft) => void;
}

export function DocumentList({
  overview,
  onMenuPress,
  onDiscardDraftPress,
}: DocumentListProps): ReactElement {
  const { locale } = useRegion();
  const today = useToday();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<DocumentListItem>>(null);
  useScrollToTop(listRef);

  const [filter, setFilter] = useListFilter(overview);
  const { type, searchQuery, selection } = filter;
  const documents = useDocumentList({ today, type, searchQuery, ...selection });
  const items = useMemo(() => groupByMonth(documents.items), [documents.items]);

  const scrollToTop = useCallback(() => listRef.current?.scrollToTop({ animated: false }), []);

  const renderItem = useCallback(
    ({ item }: { item: DocumentListItem }) =>
      item.kind === 'month' ? (
        <View className="py-3">
          <SectionHeader title={formatCalendarDate(`${item.key}-01`, locale, 'monthYear')} />
        </View>
      ) : (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <DocumentRow document={item.document} today={today} onMenuPress={onMenuPress} />
        </RowGroupItem>
      ),
    [locale, onMenuPress, today],
  );

  return (
    <FlashList
      {...LIST_BEHAVIOR_PROPS}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      onEndReached={documents.loadNextPage}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset }}
      ListHeaderComponent={
        <DocumentListHeader
          overview={overview}
          filter={filter}
          onFilterChange={setFilter}
          onSearchStart={scrollToTop}
          onDiscardDraftPress={onDiscardDraftPress}
        />
      }
      ListEmptyComponent={
        documents.status === 'success' ? (
          <EmptyDocumentList filter={filter} onFilterChange={setFilter} />
        ) : null
      }
      ListFooterComponent={
        documents.status === 'error' ? (
          <ErrorState title="Could not load your documents" onRetry={documents.reload} />
        ) : null
      }
    />
  );
}
