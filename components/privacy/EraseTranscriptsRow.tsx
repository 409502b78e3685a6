import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';

const EDITOR_ROUTE_NAME = '(stack)/documents/[id]/index';

export function EraseTranscriptsRow({ onPress }: { onPress: () => void }): ReactElement {
  // An editor below this screen holds its transcript in memory, and would save it again.
  const routes = useNavigation().getState()?.routes ?? [];
  const isEditorOpen = routes.some(({ name }) => name === EDITOR_ROUTE_NAME);

  return (
    <ListRow
      icon="trash-outline"
      title="Erase saved transcripts"
      subtitle={isEditorOpen && 'First close the document you’re editing'}
      tone={isEditorOpen ? 'default' : 'danger'}
      onPress={isEditorOpen ? undefined : onPress}
    />
  );
}
