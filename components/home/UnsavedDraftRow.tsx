import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { UnsavedDraft } from '@/domain/unsavedDraft';
import { useClient } from '@/hooks/useClient';

import { describeDraft } from './describeDraft';

interface UnsavedDraftRowProps {
  draft: UnsavedDraft;
  onDiscardPress: (draft: UnsavedDraft) => void;
}

function resumeDraft({ documentId, content }: UnsavedDraft): void {
  if (content.stage === 'capture')
    router.navigate({ pathname: '/capture', params: { draftId: documentId } });
  else router.navigate(`/documents/${documentId}`);
}

export function UnsavedDraftRow({ draft, onDiscardPress }: UnsavedDraftRowProps): ReactElement {
  const { title, excerpt } = describeDraft(draft.content);
  const { clientId } = draft.content.stage === 'capture' ? draft.content : draft.content.input;
  const client = useClient(clientId).data;
  const subtitle = client ? `${client.name} · ${excerpt}` : excerpt;

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          icon={draft.content.stage === 'capture' ? 'mic-outline' : 'create-outline'}
          iconTone="accent"
          title={title}
          subtitle={subtitle}
          numberOfLines={2}
          showChevron={false}
          accessibilityLabel={`Resume: ${title}, ${subtitle}`}
          onPress={() => resumeDraft(draft)}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={`Discard: ${title}, ${subtitle}`}
        variant="subtle"
        onPress={() => onDiscardPress(draft)}
      />
    </View>
  );
}
