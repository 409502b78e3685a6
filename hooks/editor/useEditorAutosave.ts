import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import {
  type EditorState,
  type EditorStore,
  selectDraftInput,
  selectIsBlank,
} from '@/store/editorStore';

export interface EditorAutosave {
  /** Stores the edits as an unsaved draft now, and resolves to whether it committed. */
  keepDraft: () => Promise<boolean>;
  deleteDraft: () => Promise<void>;
}

/** Stores the unsaved work in `store` as a draft. A blank one is deleted when the editor closes. */
export function useEditorAutosave(store: EditorStore): EditorAutosave {
  const navigation = useNavigation();
  const initialInput = store.getInitialState().input;
  const { scheduleWrite, writeNow } = useDraftAutosave(initialInput.id);

  function keepDraft(): Promise<boolean> {
    return writeNow({ stage: 'editor', input: store.getState().input });
  }

  async function deleteDraft(): Promise<void> {
    await writeNow(null);
  }

  const handleChange = useEffectEvent((state: EditorState, previousState: EditorState) => {
    const input = selectDraftInput(state);
    if (input === selectDraftInput(previousState)) return;
    if (input) scheduleWrite({ stage: 'editor', input });
    else void deleteDraft();
  });

  const deleteBlankDraft = useEffectEvent(() => {
    if (selectIsBlank(store.getState(), initialInput)) void deleteDraft();
  });

  useEffect(() => navigation.addListener('beforeRemove', () => deleteBlankDraft()), [navigation]);
  useEffect(() => store.subscribe((state, previous) => handleChange(state, previous)), [store]);

  return { keepDraft, deleteDraft };
}
