import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { useStoredData } from '@/hooks/privacy/useStoredData';

import { StorageCard } from './StorageCard';
import { StoredDataRows } from './StoredDataRows';

export function StoredDataScreen(): ReactElement {
  const { data: storedData, status, refetch } = useStoredData();

  return (
    <Screen>
      <StackHeader title="Stored on this phone" />
      <ScrollBody>
        {status === 'pending' && <LoadingState label="Counting your data" />}
        {status === 'error' && (
          <ErrorState title="Could not count your data" onRetry={() => void refetch()} />
        )}
        {status === 'success' && (
          <>
            <StorageCard storedData={storedData} />
            <StoredDataRows storedData={storedData} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
