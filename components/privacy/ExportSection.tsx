import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useDataExport } from '@/hooks/privacy/useDataExport';

import { ActionCard } from './ActionCard';

export function ExportSection({ isPrimary }: { isPrimary: boolean }): ReactElement {
  const { mutate: exportData, variables: format, isPending } = useDataExport();
  // Android rejects a second share while one is open, so each export disables the other.
  const pendingFormat = isPending ? format : null;

  return (
    <>
      <SectionHeader title="Export my data" />
      <ActionCard
        icon="documents-outline"
        title="Full copy (JSON)"
        description="Your business profile, logo, clients, presets, documents and transcripts."
      >
        <Button
          label="Export everything"
          icon="share-outline"
          variant={isPrimary ? 'primary' : 'secondary'}
          loading={pendingFormat === 'json'}
          disabled={pendingFormat === 'csv'}
          onPress={() => exportData('json')}
        />
      </ActionCard>
      <ActionCard
        icon="grid-outline"
        title="For your bookkeeper (CSV)"
        description="One row for each invoice and estimate."
      >
        <Button
          label="Export spreadsheet"
          icon="share-outline"
          variant="secondary"
          loading={pendingFormat === 'csv'}
          disabled={pendingFormat === 'json'}
          onPress={() => exportData('csv')}
        />
      </ActionCard>
      <Text variant="caption" tone="muted" className="px-1">
        Anyone who has these files can read them. Unsaved drafts and your Pro purchase aren’t in
        them.
      </Text>
    </>
  );
}
