import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSyncDetails } from '@/hooks/sync/useSyncDetails';
import { useSyncSummary } from '@/hooks/useSyncSummary';

import { ConflictCopiesSection } from './ConflictCopiesSection';
import { RejectedItemsSection } from './RejectedItemsSection';
import { SyncActionBar } from './SyncActionBar';
import { SyncedDataSection } from './SyncedDataSection';
import { SyncNotesSection } from './SyncNotesSection';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncScreen(): ReactElement {
  const summary = useSyncSummary();
  const { data: details, isError, refetch } = useSyncDetails();

  function renderContent(): ReactElement {
    if (isError) return <ErrorState title="Could not load sync" onRetry={() => void refetch()} />;
    if (!summary || !details) return <LoadingState label="Loading sync" />;
    return (
      <>
        <SyncStatusCard summary={summary} />
        <RejectedItemsSection items={details.rejectedItems} />
        <ConflictCopiesSection copies={details.conflictCopies} />
        <SyncedDataSection details={details} hasServerCopy={summary.hasServerCopy} />
        <SyncNotesSection />
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Cloud sync" />
      <ScrollBody>{renderContent()}</ScrollBody>
      {summary && summary.status !== 'unavailable' && <SyncActionBar status={summary.status} />}
    </Screen>
  );
}
