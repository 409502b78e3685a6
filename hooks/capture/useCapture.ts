import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { createBlankInput } from '@/domain/documentInput';
import type { DocumentType } from '@/domain/documentStatus';
import type { JobDraft } from '@/domain/jobDraft';
import type { CaptureDraft, DraftContent } from '@/domain/unsavedDraft';
import { useToday } from '@/hooks/useClock';
import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { useProfile } from '@/hooks/useProfile';
import { type DictationStore, selectIsListening } from '@/store/dictationStore';

import { useDictation } from './useDictation';
import { useJobDraft } from './useJobDraft';

interface Capture {
  dictation: DictationStore;
  hasText: boolean;
  previewDraft: JobDraft;
  selectType: (type: DocumentType) => void;
  /** Waits for the last spoken words. Returns whether the editor has a draft to open. */
  writeEditorDraft: () => Promise<boolean>;
  /** Returns whether the text is stored. */
  keepText: () => Promise<boolean>;
  discardText: () => Promise<void>;
}

export function useCapture(documentId: string, initialDraft: CaptureDraft): Capture {
  const { clientId } = initialDraft;
  const profile = useProfile();
  const today = useToday();
  // The type that the text names applies until the user selects one. A resumed draft keeps its own.
  const [selectedType, selectType] = useState(initialDraft.text ? initialDraft.type : null);
  const baseType = selectedType ?? initialDraft.type;
  const baseInput = useMemo(
    () => ({ ...createBlankInput(baseType, profile, today), id: documentId, clientId }),
    [baseType, profile, today, documentId, clientId],
  );

  const dictation = useDictation(initialDraft.text);
  const text = useStore(dictation, (state) => state.text);
  const hasText = text.trim() !== '';
  const { stopListening } = dictation.getState();
  const { previewDraft, createFinalDraft } = useJobDraft(text, {
    baseInput,
    canChangeType: selectedType === null,
  });
  const { type } = previewDraft.input;

  const { scheduleWrite, writeNow } = useDraftAutosave(documentId);
  const isFinishedRef = useRef(false);
  const hasStoredTextRef = useRef(false);

  useEffect(() => {
    // A render that follows the last write must not overwrite it.
    if (isFinishedRef.current || !(hasText || hasStoredTextRef.current)) return;
    hasStoredTextRef.current = hasText;
    scheduleWrite(hasText ? { stage: 'capture', type, clientId, text } : null);
  }, [clientId, hasText, scheduleWrite, text, type]);

  async function finishCapture(content: DraftContent | null): Promise<boolean> {
    if (isFinishedRef.current) return false;
    isFinishedRef.current = true;
    isFinishedRef.current = await writeNow(content);
    return isFinishedRef.current;
  }

  async function writeEditorDraft(): Promise<boolean> {
    const wasListening = selectIsListening(dictation.getState());
    const finalText = await stopListening();
    if (wasListening && finalText.trim() === '') return false;

    const { input, limitMessage } = await createFinalDraft(finalText);
    return limitMessage === null && finishCapture({ stage: 'editor', input });
  }

  async function keepText(): Promise<boolean> {
    return finishCapture({ stage: 'capture', type, clientId, text: await stopListening() });
  }

  async function discardText(): Promise<void> {
    await finishCapture(null);
  }

  return {
    dictation,
    hasText,
    previewDraft,
    selectType,
    writeEditorDraft,
    keepText,
    discardText,
  };
}
