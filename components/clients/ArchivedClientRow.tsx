import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import type { ClientSummary } from '@/domain/clientList';
import { useSetClientArchived } from '@/hooks/clients/useClientActions';

import { ClientSummaryRow } from './ClientSummaryRow';

export function ArchivedClientRow({ client }: { client: ClientSummary }): ReactElement {
  const setClientArchived = useSetClientArchived();

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ClientSummaryRow client={client} />
      </View>
      <TextButton
        label="Restore"
        accessibilityLabel={`Restore ${client.name}`}
        className="pr-4"
        onPress={() => setClientArchived({ id: client.id, archived: false })}
      />
    </View>
  );
}
