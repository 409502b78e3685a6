import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

import { ClientList } from './ClientList';

export function ArchivedClientsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Archived clients" />
      <ClientList
        archived
        emptyState={
          <EmptyState
            icon="archive-outline"
            title="No archived clients"
            message="Archive a client you no longer work for. Their documents stay, and you can restore them here."
          />
        }
      />
    </Screen>
  );
}
