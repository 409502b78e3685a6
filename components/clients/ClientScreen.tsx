import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/app/RecordLoader';
import { useClientSummary } from '@/hooks/clients/useClientQueries';

import { ClientDetails } from './ClientDetails';

export function ClientScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader query={useClientSummary(id)} recordName="client">
      {(client) => <ClientDetails client={client} />}
    </RecordLoader>
  );
}
