import { type ComponentProps, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useGuardedExit } from '@/components/forms/useGuardedExit';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import type { EditorSource } from '@/domain/unsavedDraft';
import { EditorCommandsContext, EditorStoreContext } from '@/hooks/editor/EditorContext';
import { useCreateEditorCommands } from '@/hooks/editor/useCreateEditorCommands';
import { useEditorRouteParams } from '@/hooks/editor/useEditorRouteParams';
import { useDocument } from '@/hooks/useDocument';
import { useIsQuotaExhausted } from '@/hooks/useQuota';
import { createEditorStore, selectIsBlank } from '@/store/editorStore';

interface EditorProviderProps {
  source: EditorSource;
  children: ReactNode;
}

/** Owns the state of one open document, and asks before its unsaved edits are discarded. */
export function EditorProvider({ source, children }: EditorProviderProps): ReactElement {
  const [store] = useState(() => createEditorStore(source));
  const initialInput = store.getInitialState().input;
  const savedDocument = useDocument(initialInput.id).data;
  const hasUnsavedWork = useStore(
    store,
    (state) => state.isDirty && !selectIsBlank(state, initialInput),
  );
  const type = useStore(store, (state) => state.input.type);
  const isSaved = useStore(store, (state) => state.savedDocument !== null);
  const isQuotaExhausted = useIsQuotaExhausted();
  const { guardRef, allowExit } = useGuardedExit();
  const commands = useCreateEditorCommands(store, allowExit);
  useEditorRouteParams(store, commands.saveDocument);

  // The status, and after a sync anything else, can change while the editor is open.
  useEffect(() => {
    if (savedDocument) store.getState().actions.setSavedDocument(savedDocument);
  }, [store, savedDocument]);

  function getGuardProps(): Partial<ComponentProps<typeof UnsavedChangesGuard>> {
    if (isSaved) return { onSave: commands.saveDocument };
    if (type === 'invoice' && isQuotaExhausted) {
      return {
        title: 'Keep this invoice for later?',
        message:
          'No free invoices left this month. This one will wait on Home until you can save it.',
        saveLabel: 'Keep for later',
        onSave: commands.keepDraft,
      };
    }
    return {
      title: `Save this ${type}?`,
      message: 'It hasn’t been saved yet. If you discard it, its lines and details are gone.',
      saveLabel: `Save ${type}`,
      onSave: commands.saveDocument,
    };
  }

  return (
    <EditorStoreContext value={store}>
      <EditorCommandsContext value={commands}>{children}</EditorCommandsContext>
      <UnsavedChangesGuard
        ref={guardRef}
        isDirty={hasUnsavedWork}

        onDiscard={commands.deleteDraft}
        {...getGuardProps()}
      />
    </EditorStoreContext>
  );
}
