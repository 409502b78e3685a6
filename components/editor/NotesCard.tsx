import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { useEditorState } from '@/hooks/editor/EditorContext';

import { SheetTrigger } from './SheetTrigger';

export function NotesCard(): ReactElement | null {
  const notes = useEditorState((state) => state.input.notes);
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  if (isReadOnly && notes === '') return null;

  return (
    <>
      <SectionHeader title="Notes" />
      <Surface>
        <SheetTrigger sheetName="notes" label={`Notes: ${notes || 'None'}`} className="p-4">
          <Text tone={notes ? 'default' : 'muted'}>{notes || 'Add a note for the client'}</Text>
        </SheetTrigger>
      </Surface>
    </>
  );
}
