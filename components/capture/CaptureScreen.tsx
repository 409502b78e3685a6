import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { createRecordId } from '@/domain/record';

import { CaptureForm } from './CaptureForm';
import { ResumedCapture } from './ResumedCapture';

type CaptureParams = Partial<Record<'type' | 'listen' | 'clientId' | 'draftId', string>>;

export function CaptureScreen(): ReactElement {
  const { type, listen, clientId = null, draftId } = useLocalSearchParams<CaptureParams>();
  const [newDocumentId] = useState(createRecordId);

  if (draftId) return <ResumedCapture key={draftId} documentId={draftId} />;

  return (
    <CaptureForm
      documentId={newDocumentId}
      initialDraft={{
        stage: 'capture',
        type: type === 'estimate' ? 'estimate' : 'invoice',
        clientId,
        text: '',
      }}
      startsListening={listen === '1'}
    />
  );
}
