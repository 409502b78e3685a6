import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/app/RecordLoader';
import { Screen } from '@/components/ui/Screen';
import { useEditorSource } from '@/hooks/editor/useEditorSource';

import { EditorBody } from './EditorBody';
import { EditorBottomBar } from './EditorBottomBar';
import { EditorHeader } from './EditorHeader';
import { EditorProvider } from './EditorProvider';
import { EditorSheets } from './sheets/EditorSheets';

export function EditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader query={useEditorSource(id)} recordName="document">
      {(source) => (
        <Screen>
          <EditorProvider key={id} source={source}>
            <EditorHeader />
            <EditorBody />
            <EditorBottomBar />
            <EditorSheets />
          </EditorProvider>
        </Screen>
      )}
    </RecordLoader>
  );
}
