import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { TextButton } from '@/components/ui/TextButton';
import { describeDocumentLocation, mayHaveSyncedCopy } from '@/domain/privacy/privacySummaries';
import { usePrivacyConditions } from '@/hooks/privacy/usePrivacyConditions';

import { DataRows } from './DataRows';
import { DeleteAllSheet } from './DeleteAllSheet';
import { DeleteSyncedCopySheet } from './DeleteSyncedCopySheet';
import { PrivacyHero } from './PrivacyHero';
import { SharingRows } from './SharingRows';

export function PrivacyScreen(): ReactElement {
  const conditions = usePrivacyConditions();
  const [openSheet, setOpenSheet] = useState<'deleteAll' | 'deleteSyncedCopy' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Screen>
      <StackHeader
        title="Privacy"
        right={
          <TextButton
            label="Notice"
            accessibilityLabel="Privacy notice"
            className="px-2"
            onPress={() => router.navigate('/privacy/notice')}
          />
        }
      />
      {!conditions && <LoadingState label="Checking your settings" />}
      {conditions && (
        <>
          <ScrollBody>
            <PrivacyHero icon="shield-checkmark" {...describeDocumentLocation(conditions)} />
            <SectionHeader title="What you share" />
            <SharingRows conditions={conditions} />
            <SectionHeader title="Your data" />
            <DataRows
              conditions={conditions}
              onDeleteSyncedCopy={() => setOpenSheet('deleteSyncedCopy')}
              onDeleteAll={() => setOpenSheet('deleteAll')}
            />
          </ScrollBody>
          <DeleteSyncedCopySheet visible={openSheet === 'deleteSyncedCopy'} onClose={closeSheet} />
          <DeleteAllSheet
            visible={openSheet === 'deleteAll'}
            hasSyncedCopy={mayHaveSyncedCopy(conditions)}
            onClose={closeSheet}
          />
        </>
      )}
    </Screen>
  );
}
