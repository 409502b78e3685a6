import type { ReactElement } from 'react';

import { getContactDetail } from '@/components/clients/getContactDetail';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ClientSnapshot } from '@/domain/client';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';
import { useClient } from '@/hooks/useClient';
import type { EditorState } from '@/store/editorStore';

/** The details that the PDF prints. Past draft, they can differ from the client's current ones. */
function selectSavedSnapshot({ input, savedDocument }: EditorState): ClientSnapshot | null {
  const isClientUnchanged = savedDocument?.clientId === input.clientId && !input.isClientReselected;
  return isClientUnchanged ? savedDocument.clientSnapshot : null;
}

export function ClientRow(): ReactElement {
  const { openSheet } = useEditorActions();
  const clientId = useEditorState((state) => state.input.clientId);
  const newClientName = useEditorState((state) => state.input.newClientName);
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const savedSnapshot = useEditorState(selectSavedSnapshot);
  const { data: currentClient, isPending } = useClient(clientId);

  const client = savedSnapshot ?? currentClient;
  const isNewClient = clientId === null && newClientName !== null;
  const name = isNewClient ? newClientName : client?.name;
  const handlePress = isReadOnly ? undefined : (): void => openSheet('client');

  if (!name && clientId !== null && isPending)
    return <ListRow icon="person-outline" title="Client" />;
  if (!name) {
    return (
      <ListRow
        icon="person-outline"
        title={isReadOnly ? 'No client' : 'Choose a client'}
        subtitle={!isReadOnly && 'Pick a saved one, or add a new one'}
        onPress={handlePress}
      />
    );
  }

  const contact = client && getContactDetail(client);

  return (
    <ListRow
      leading={<IconTile initialsOf={name} />}
      title={name}
      subtitle={isNewClient ? 'Added when you save' : contact}
      trailing={isNewClient && <Chip label="New" tone="info" />}
      showChevron={!isReadOnly}
      numberOfLines={2}
      accessibilityLabel={`${isNewClient ? 'New client' : 'Client'}: ${name}`}
      onPress={handlePress}
    />
  );
}
