import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { BACKUP_STATEMENT } from '@/domain/privacy/privacyNotice';
import { hasRecords } from '@/domain/privacy/storedData';
import { useDataImport } from '@/hooks/privacy/useDataImport';
import { useStoredData } from '@/hooks/privacy/useStoredData';

import { ActionCard } from './ActionCard';
import { ExportCards } from './ExportCards';
import { ImportResultSheet } from './ImportResultSheet';
import { PrivacyHero } from './PrivacyHero';

export function ExportScreen(): ReactElement {
  const storedData = useStoredData().data;
  const isImportBlocked = storedData !== undefined && hasRecords(storedData);
  const { mutate: importFile, reset, data: importResult = null, isPending } = useDataImport();

  return (
    <Screen>
      <StackHeader title="Export or import" />
      <ScrollBody>
        <PrivacyHero icon="archive" title="Keep a copy of your own" message={BACKUP_STATEMENT} />
        <SectionHeader title="Export my data" />
        <ExportCards />
        <SectionHeader title="Moving from another phone" />
        <ActionCard
          icon="folder-open-outline"
          title="Import a full copy"
          description={
            isImportBlocked
              ? 'Works only while Saybill has no documents, clients or presets.'
              : 'Brings in everything, and replaces the business profile on this phone.'
          }
        >
          <Button
            label="Choose a file"
            variant="secondary"
            loading={isPending}
            disabled={isImportBlocked}
            onPress={importFile}
          />
        </ActionCard>
      </ScrollBody>
      <ImportResultSheet result={importResult} onChooseAnother={importFile} onClose={reset} />
    </Screen>
  );
}
