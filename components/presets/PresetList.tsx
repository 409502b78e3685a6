import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { RowList } from '@/components/ui/RowList';
import { SearchField } from '@/components/ui/SearchField';
import type { Preset } from '@/domain/preset';
import { createPresetSearch } from '@/domain/presetSearch';
import { usePresets } from '@/hooks/presets/usePresets';

import { PresetRow } from './PresetRow';

interface PresetListProps {
  onSelect: (preset: Preset) => void;
  /** The currency of the document that the selected preset goes into. */
  targetCurrency?: string;
  bottomInset?: number;
}

/** The searchable list of presets. It fills a parent that has side margins and a 12-point gap. */
export function PresetList({
  onSelect,
  targetCurrency,
  bottomInset = 0,
}: PresetListProps): ReactElement | null {
  const { data: presets, isPending, refetch } = usePresets();
  const [query, setQuery] = useState('');
  const searchPresets = useMemo(() => createPresetSearch(presets ?? []), [presets]);
  if (isPending) return null;

  if (!presets?.length) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}>
        {presets ? (
          <EmptyState
            icon="albums-outline"
            title="No presets yet"
            message="Keep the lines, terms and notes of a job you do often, then add them to any invoice or estimate in one tap."
            action={{
              label: 'Add a preset',
              icon: 'add',
              onPress: () => router.navigate('/presets/new'),
            }}
          />
        ) : (
          <ErrorState title="Could not load your presets" onRetry={refetch} />
        )}
      </ScrollView>
    );
  }

  const matches = searchPresets(query);

  return (
    <>
      <SearchField label="Search presets" value={query} onChangeText={setQuery} />
      <RowList
        data={matches}
        keyExtractor={(preset) => preset.id}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        showsVerticalScrollIndicator={false}
        renderRow={(preset) => (
          <PresetRow
            preset={preset}
            targetCurrency={targetCurrency}
            onPress={() => onSelect(preset)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No matching presets"
            message="Try the preset’s name, or a word from one of its lines."
          />
        }
      />
    </>
  );
}
