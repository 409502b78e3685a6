import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { type EditorState, type EditorStore, selectIsBlank } from '@/store/editorStore';

/** Keeps an unsaved draft while `store` is dirty. A blank one is deleted when the editor closes. */
export function useEditorAutosave(store: EditorStore): { deleteDraft: () => Promise<void> } {
  const navigation = useNavigation();
  const initialInput = store.getInitialState().input;
  const { scheduleWrite, writeNow } = useDraftAutosave(initialInput.id);

  async function deleteDraft(): Promise<void> {
    await writeNow(null);
  }

  const handleChange = useEffectEvent(({ input, isDirty }: EditorState, previous: EditorState) => {
    if (isDirty && input !== previous.input) scheduleWrite({ stage: 'editor', input });
    if (!isDirty && previous.isDirty) void deleteDraft();
  });

  const deleteBlankDraft = useEffectEvent(() => {
    if (selectIsBlank(store.getState(), initialInput)) void deleteDraft();
  });

  useEffect(() => navigation.addListener('beforeRemove', () => deleteBlankDraft()), [navigation]);
  useEffect(() => store.subscribe((state, previous) => handleChange(state, previous)), [store]);

  return { deleteDraft };
}
