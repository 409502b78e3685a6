import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/app/RecordLoader';
import { useDocument } from '@/hooks/useDocument';

import { DocumentPreview } from './DocumentPreview';

export function PreviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={useDocument(id)} recordName="document">
      {(document) => <DocumentPreview document={document} />}
    </RecordLoader>
  );
}
