import { type Href, router } from 'expo-router';

import { navigateBack } from '@/components/ui/navigateBack';
import { showToast } from '@/components/ui/showToast';
import { putUnsavedDraft } from '@/db/unsavedDrafts';
import type { Document, DocumentInput } from '@/domain/document';
import { alignDueDateWithTerms, createSeparateInput } from '@/domain/documentEdits';
import { createConversionInput } from '@/domain/documentInput';
import type { DocumentStatus } from '@/domain/documentStatus';
import { checkFulfilled } from '@/hooks/checkFulfilled';
import { useToday } from '@/hooks/useClock';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDocumentActions } from '@/hooks/useDocumentActions';
import type { EditorStore } from '@/store/editorStore';

import { type EditorAutosave, useEditorAutosave } from './useEditorAutosave';
import { useEditorSave } from './useEditorSave';

/** The first five save unsaved edits before they act, and resolve to false if that fails. */
export interface EditorCommands extends EditorAutosave {
  saveDocument: () => Promise<boolean>;
  openPreview: () => Promise<boolean>;
  changeStatus: (status: DocumentStatus) => Promise<boolean>;
  convertToInvoice: () => Promise<boolean>;
  duplicateDocument: () => Promise<boolean>;
  /** Moves edits that cannot be saved to this document into a new one. */
  saveSeparately: () => Promise<void>;
  /** Leaves the editor and drops any unsaved edits, without asking. */
  closeEditor: () => void;
}

/** Called once for each editor. `allowExit` disables its unsaved changes guard. */
export function useCreateEditorCommands(store: EditorStore, allowExit: () => void): EditorCommands {
  const today = useToday();
  const documentActions = useDocumentActions();
  const { keepDraft, deleteDraft } = useEditorAutosave(store);
  const runAfterSave = useEditorSave(store);
  const draftCreation = useDatabaseMutation((session, input: DocumentInput, now) =>
    putUnsavedDraft(session, { documentId: input.id, content: { stage: 'editor', input } }, now),
  );

  /** Editors do not stack, so Back never returns to a document that resembles the current one. */
  function replaceEditor(route: Href): void {
    allowExit();
    router.replace(route);
  }

  /** The new editor saves `input`, so that Upgrade opens above it if the quota is used up. */
  async function saveInNewEditor(input: DocumentInput): Promise<void> {
    if (!(await checkFulfilled(draftCreation.mutateAsync(input)))) return;
    await deleteDraft();
    replaceEditor(`/documents/${input.id}?save=1`);
  }

  function convertEstimate(estimate: Document): Promise<void> {
    return saveInNewEditor(alignDueDateWithTerms(createConversionInput(estimate, today)));
  }

  return {
    saveDocument: () => runAfterSave(({ number }) => showToast(`${number} saved`)),
    openPreview: () => runAfterSave(({ id }) => router.navigate(`/documents/${id}/preview`)),
    changeStatus: (status) =>
      runAfterSave((document) => documentActions.setStatus(document, status)),
    convertToInvoice: () => runAfterSave(convertEstimate),
    duplicateDocument: () =>
      runAfterSave((document) => documentActions.duplicateDocument(document, replaceEditor)),
    saveSeparately: () => saveInNewEditor(createSeparateInput(store.getState().input)),
    keepDraft,
    deleteDraft,
    closeEditor: () => {
      void deleteDraft();
      allowExit();
      navigateBack();
    },
  };
}
