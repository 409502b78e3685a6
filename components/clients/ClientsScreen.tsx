import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useClientCount } from '@/hooks/clients/useClientQueries';

import { ArchivedClientsLink } from './ArchivedClientsLink';
import { ClientList } from './ClientList';

function openNewClient(): void {
  router.navigate('/clients/new');
}

export function ClientsScreen(): ReactElement {
  const archivedCount = useClientCount(true);

  return (
    <Screen>
      <TabHeader
        title="Clients"
        right={
          <IconButton icon="add" label="New client" variant="filled" onPress={openNewClient} />
        }
      />
      <ClientList
        archived={false}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={archivedCount ? 'No active clients' : 'No clients yet'}
            message="Add one here, or say their name with a job. You’ll see what each one owes you."
            action={{ label: 'Add a client', icon: 'add', onPress: openNewClient }}
          />
        }
        footer={<ArchivedClientsLink />}
      />
    </Screen>
  );
}
