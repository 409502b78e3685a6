import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import type { HomeOverview } from '@/domain/homeOverview';
import type { UnsavedDraft } from '@/domain/unsavedDraft';

import { BackupNotice } from './BackupNotice';
import { BalanceCard } from './BalanceCard';
import { DEFAULT_LIST_FILTER, formatBalanceLabel, type ListFilter } from './listFilter';
import { UnsavedDraftList } from './UnsavedDraftList';

const TYPE_OPTIONS = [
  { value: 'invoice', label: 'Invoices' },
  { value: 'estimate', label: 'Estimates' },
] as const;

interface DocumentListHeaderProps {
  overview: HomeOverview;
  filter: ListFilter;
  onFilterChange: (filter: ListFilter) => void;
  /** Called when the search field moves to the top of the list. */
  onSearchStart: () => void;
  onDiscardDraftPress: (draft: UnsavedDraft) => void;
}

export function DocumentListHeader({
  overview,
  filter,
  onFilterChange,
  onSearchStart,
  onDiscardDraftPress,
}: DocumentListHeaderProps): ReactElement {
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // The cards above the controls are hidden during a search, so that the results fit above the keyboard.
  const isSearching = filter.searchQuery !== '' || (isSearchFocused && isKeyboardVisible);
  const isFiltered = isSearching || filter.selection !== null;

  useEffect(() => {
    if (isSearching) onSearchStart();
  }, [isSearching, onSearchStart]);

  return (
    <View className="gap-3 pt-1">
      {!isSearching && (
        <BalanceCard
          balances={overview.balances}
          selection={filter.selection}
          onSelect={(selection) => onFilterChange({ ...DEFAULT_LIST_FILTER, selection })}
        />
      )}
      {!isFiltered && (
        <>
          <BackupNotice />
          <UnsavedDraftList drafts={overview.drafts} onDiscardPress={onDiscardDraftPress} />
        </>
      )}
      <SegmentedControl
        label="Documents to show"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => onFilterChange({ ...filter, type, selection: null })}
      />
      <SearchField
        label="Search by client or number"
        value={filter.searchQuery}
        onFocusChange={setIsSearchFocused}
        onChangeText={(searchQuery) => onFilterChange({ ...filter, searchQuery })}
      />
      {filter.selection && (
        <View className="-my-1.5 flex-row items-center justify-between gap-3 pr-1">
          <Chip
            label={`${formatBalanceLabel(filter.selection, overview.balances.length)} only`}
            icon="funnel"
            tone="accent"
            size="large"
            className="shrink"
          />
          <TextButton
            label="Show all"
            size="small"
            onPress={() => onFilterChange({ ...filter, selection: null })}
          />
        </View>
      )}
    </View>
  );
}
