import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { DOCUMENT_TYPE_OPTIONS } from '@/components/documents/documentTypeOptions';
import { useGuardedExit } from '@/components/forms/useGuardedExit';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import type { CaptureDraft } from '@/domain/unsavedDraft';
import { useCapture } from '@/hooks/capture/useCapture';
import { selectIsListening } from '@/store/dictationStore';

import { DictationControls } from './DictationControls';
import { DictationNotice } from './DictationNotice';
import { DraftPreview } from './DraftPreview';
import { JobExamples } from './JobExamples';
import { JobTextBox } from './JobTextBox';
import { OnlineSpeechSheet } from './OnlineSpeechSheet';
import { QuotaNotice } from './QuotaNotice';

interface CaptureFormProps {
  documentId: string;
  initialDraft: CaptureDraft;
  startsListening?: boolean;
}

export function CaptureForm({
  documentId,
  initialDraft,
  startsListening = false,
}: CaptureFormProps): ReactElement {
  const navigation = useNavigation();
  const { guardRef, allowExit } = useGuardedExit();
  const capture = useCapture(documentId, initialDraft);
  const { dictation, hasText, previewDraft } = capture;
  const { type, currency } = previewDraft.input;
  const { setText, startListening, cancelListening } = dictation.getState();
  const isListening = useStore(dictation, selectIsListening);
  const isBlank = !hasText && !isListening;

  useEffect(() => {
    if (startsListening) void startListening();
  }, [startsListening, startListening]);

  // The microphone is off while the guard asks about the text.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void cancelListening()),
    [navigation, cancelListening],
  );

  const { mutate: openEditor, isPending } = useMutation({
    mutationFn: capture.writeEditorDraft,
    onSuccess(isWritten) {
      if (!isWritten) return;
      allowExit();
      router.replace(`/documents/${documentId}`);
    },
  });

  return (
    <Screen>
      <StackHeader title="Describe the job" left="close" />
      <ScrollBody>
        <SegmentedControl
          label="Document type"
          options={DOCUMENT_TYPE_OPTIONS}
          value={type}
          onChange={capture.selectType}
        />
        {type === 'invoice' && <QuotaNotice />}
        <DictationNotice dictation={dictation} />
        <JobTextBox dictation={dictation} error={previewDraft.limitMessage} />
        <DraftPreview title="Draft so far" draft={previewDraft} isListening={isListening} />
        {!hasText && (
          <JobExamples currency={currency} onSelect={isListening ? undefined : setText} />
        )}
      </ScrollBody>
      <BottomBar variant="plain">
        <DictationControls dictation={dictation}>
          <Button
            label={isBlank ? `Start with a blank ${type}` : 'Make draft'}
            variant={isBlank ? 'secondary' : 'primary'}
            loading={isPending}
            disabled={previewDraft.limitMessage !== null}
            onPress={openEditor}
          />
        </DictationControls>
      </BottomBar>
      <OnlineSpeechSheet dictation={dictation} />
      <UnsavedChangesGuard
        ref={guardRef}
        isDirty={hasText}
        title="Keep this job for later?"
        message="It will wait for you on Home, so you can finish it any time."
        saveLabel="Keep for later"
        onSave={capture.keepText}
        onDiscard={capture.discardText}
      />
    </Screen>
  );
}
