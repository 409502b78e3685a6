import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/app/RecordLoader';
import { useClient } from '@/hooks/useClient';

import { ClientFormScreen } from './ClientFormScreen';

export function EditClientScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader query={useClient(id)} recordName="client">
      {(client) => <ClientFormScreen key={id} title="Edit client" initialInput={client} />}
    </RecordLoader>
  );
}
