import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { BACKUP_STATEMENT } from '@/domain/privacy/privacyNotice';
import { hasRecords } from '@/domain/privacy/storedData';
import { useDataImport } from '@/hooks/privacy/useDataImport';
import { useStoredData } from '@/hooks/privacy/useStoredData';

import { ExportSection } from './ExportSection';
import { ImportResultSheet } from './ImportResultSheet';
import { ImportSection } from './ImportSection';
import { PrivacyHero } from './PrivacyHero';

export function ExportScreen(): ReactElement {
  const { data: storedData, isPending: isCounting } = useStoredData();
  const { mutate: importFile, reset, data: importResult = null, isPending } = useDataImport();
  const canImport = storedData === undefined || !hasRecords(storedData);
  const importSection = (
    <ImportSection canImport={canImport} isImporting={isPending} onChooseFile={importFile} />
  );

  return (
    <Screen>
      <StackHeader title="Export or import" />
      {isCounting ? (
        <LoadingState label="Checking your data" />
      ) : (
        <ScrollBody>
          <PrivacyHero icon="archive" title="Keep a copy of your own" message={BACKUP_STATEMENT} />
          {canImport && importSection}
          <ExportSection isPrimary={!canImport} />
          {!canImport && importSection}
        </ScrollBody>
      )}
      <ImportResultSheet result={importResult} onChooseAnother={importFile} onClose={reset} />
    </Screen>
  );
}
