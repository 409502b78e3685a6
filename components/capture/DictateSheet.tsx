import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import type { DocumentInput } from '@/domain/document';
import { useDictation } from '@/hooks/capture/useDictation';
import { useJobDraft } from '@/hooks/capture/useJobDraft';
import { selectIsListening } from '@/store/dictationStore';

import { DictationControls } from './DictationControls';
import { DictationNotice } from './DictationNotice';
import { DraftPreview } from './DraftPreview';
import { JobTextBox } from './JobTextBox';
import { OnlineSpeechSheet } from './OnlineSpeechSheet';

interface DictateSheetProps {
  visible: boolean;
  /** Also called after `onApply`. */
  onClose: () => void;
  input: DocumentInput;
  /** Receives `input` with the current text applied, or null while there is no usable text. */
  onPreviewChange: (input: DocumentInput | null) => void;
  onApply: (input: DocumentInput) => void;
}

/** Adds spoken or typed lines to an open document. It starts listening when it opens. */
export function DictateSheet({
  visible,
  onClose,
  input,
  onPreviewChange,
  onApply,
}: DictateSheetProps): ReactElement {
  const dictation = useDictation();
  const { setText, startListening, stopListening, cancelListening } = dictation.getState();
  const text = useStore(dictation, (state) => state.text);
  const isListening = useStore(dictation, selectIsListening);
  const hasText = text.trim() !== '';
  const target = { baseInput: input, canChangeType: false };
  const { previewDraft, createFinalDraft } = useJobDraft(text, target);
  const previewInput = visible && hasText && !previewDraft.limitMessage ? previewDraft.input : null;

  useEffect(() => onPreviewChange(previewInput), [onPreviewChange, previewInput]);

  useEffect(() => {
    if (!visible) return undefined;
    void startListening();
    return () => void stopListening().then(() => setText(''));
  }, [visible, setText, startListening, stopListening]);

  const { mutate: applyText, isPending } = useMutation({
    async mutationFn() {
      const finalText = await stopListening();
      const draft = await createFinalDraft(finalText);
      if (finalText.trim() === '' || draft.limitMessage) return;
      onApply(draft.input);
      onClose();
    },
  });

  return (
    <>
      <FormSheet
        visible={visible}
        title="Say or type more"
        hasUnappliedText={() => hasText}
        discardPrompt={{
          title: 'Discard these words?',
          message: `They haven’t been added to the ${input.type} yet.`,
        }}
        onDismiss={cancelListening}
        onClose={onClose}
        footer={
          <DictationControls dictation={dictation} isCompact>
            <Button
              label={`Add to ${input.type}`}
              loading={isPending}
              disabled={!(hasText || isListening) || previewDraft.limitMessage !== null}
              onPress={applyText}
            />
          </DictationControls>
        }
      >
        <DictationNotice dictation={dictation} />
        <JobTextBox dictation={dictation} error={previewDraft.limitMessage} />
        <DraftPreview title="New total" draft={previewDraft} isListening={isListening} />
      </FormSheet>
      <OnlineSpeechSheet dictation={dictation} />
    </>
  );
}
