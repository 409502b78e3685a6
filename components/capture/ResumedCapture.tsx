import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/app/RecordLoader';
import { useStoredCapture } from '@/hooks/capture/useStoredCapture';

import { CaptureForm } from './CaptureForm';

export function ResumedCapture({ documentId }: { documentId: string }): ReactElement {
  return (
    <RecordLoader query={useStoredCapture(documentId)} recordName="draft">
      {(draft) => <CaptureForm documentId={documentId} initialDraft={draft} />}
    </RecordLoader>
  );
}
