import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/RuntimeContext';
import { saveDocument, type SaveRejection } from '@/db/documents/saveDocument';
import type { Document } from '@/domain/document';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { EditorStore } from '@/store/editorStore';
import { findInputError, type InputError } from '@/store/editorValidation';

type SaveCallback = (document: Document) => unknown;

interface SaveRequest {
  onSaved: SaveCallback;
  /** True for the second attempt, after Upgrade has closed. */
  isResumed: boolean;
}

/**
 * Returns a function that saves any unsaved edits, awaits `onSaved` and resolves to whether the
 * document is saved. A call during another one is ignored. At the quota it opens Upgrade, and
 * tries again, with the same `onSaved`, when the editor regains focus.
 */
export function useEditorSave(store: EditorStore): (onSaved: SaveCallback) => Promise<boolean> {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { mutateAsync } = useDatabaseMutation(saveDocument);
  const { openSheet, setOpenLine, setSavedDocument } = store.getInitialState().actions;
  const runExclusive = useExclusiveAction();
  const pendingRequestRef = useRef<SaveRequest | null>(null);

  function showInputError({ message, sheetName, line }: InputError): void {
    showToast(`Not saved. ${message}`, { tone: 'error' });
    if (sheetName) openSheet(sheetName);
    if (line) setOpenLine(line);
  }

  function handleQuotaExceeded(request: SaveRequest): void {
    if (request.isResumed) {
      showToast('Not saved yet. Nothing you entered is lost', { tone: 'info' });
      return;
    }
    pendingRequestRef.current = { ...request, isResumed: true };
    router.navigate('/upgrade?reason=quota');
  }

  function handleRejection(rejection: SaveRejection, request: SaveRequest): void {
    switch (rejection) {
      case 'quotaExceeded':
        return handleQuotaExceeded(request);
      case 'duplicateNumber':
        return openSheet('number');
      case 'notConvertible':
      case 'readOnly':
        return openSheet('saveSeparately');
    }
  }

  async function saveEdits(request: SaveRequest): Promise<Document | null> {
    const { input, isDirty, savedDocument } = store.getState();
    if (!isDirty) return savedDocument;

    const inputError = findInputError(input);
    if (inputError) {
      showInputError(inputError);
      return null;
    }
    // The mutation reports a failed transaction in a toast.
    const result = await mutateAsync(input).catch(() => null);
    if (result?.outcome !== 'saved') {
      if (result) handleRejection(result.outcome, request);
      return null;
    }
    setSavedDocument(result.document, input);
    haptics.playFeedback('saved');
    return result.document;
  }

  function runRequest(request: SaveRequest): Promise<boolean> {
    return runExclusive(async () => {
      const document = await saveEdits(request);
      if (document) await request.onSaved(document);
      return document !== null;
    });
  }

  const resumePendingRequest = useEffectEvent(() => {
    const request = pendingRequestRef.current;
    pendingRequestRef.current = null;
    if (request) void runRequest(request);
  });

  useEffect(() => navigation.addListener('focus', () => resumePendingRequest()), [navigation]);

  return (onSaved) => runRequest({ onSaved, isResumed: false });
}
