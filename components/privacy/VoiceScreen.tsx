import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { formatCount } from '@/domain/formatCount';
import { TRANSCRIPT_STATEMENT } from '@/domain/privacy/privacyNotice';
import { describeRecognition } from '@/domain/privacy/privacySummaries';
import { usePrivacyConditions } from '@/hooks/privacy/usePrivacyConditions';
import { useEraseTranscripts, useTranscriptCount } from '@/hooks/privacy/useTranscripts';

import { EraseTranscriptsRow } from './EraseTranscriptsRow';
import { PrivacyHero } from './PrivacyHero';
import { RecognitionChoices } from './RecognitionChoices';

export function VoiceScreen(): ReactElement {
  const conditions = usePrivacyConditions();
  const transcriptCount = useTranscriptCount();
  const { mutate: eraseTranscripts, isPending } = useEraseTranscripts();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <StackHeader title="Your voice" />
      <ScrollBody>
        {conditions && <PrivacyHero icon="mic" {...describeRecognition(conditions)} />}
        <SectionHeader title="Turning speech into text" />
        <RecognitionChoices />
        <SectionHeader title="What Saybill keeps" />
        <RowGroup>
          <ListRow
            icon="mic-off-outline"
            title="No recordings"
            subtitle="Saybill never saves the sound of your voice."
          />
          <ListRow
            icon="chatbox-ellipses-outline"
            title={
              transcriptCount === undefined
                ? 'Saved transcripts'
                : formatCount(transcriptCount, 'saved transcript')
            }
            subtitle={TRANSCRIPT_STATEMENT}
          />
          {transcriptCount !== 0 && <EraseTranscriptsRow onPress={() => setIsConfirming(true)} />}
        </RowGroup>
      </ScrollBody>
      <ConfirmSheet
        visible={isConfirming}
        title="Erase saved transcripts?"
        message="This can’t be undone. Your documents keep every line, price and note. A job you haven’t made into a draft yet stays on Home."
        confirmLabel="Erase transcripts"
        destructive
        loading={isPending}
        onConfirm={() => eraseTranscripts(undefined, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
