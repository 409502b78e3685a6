import type { ReactElement } from 'react';

import { LineList } from '@/components/lines/LineList';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';

import { ConversionLink } from './ConversionLink';
import { DetailsCard } from './DetailsCard';
import { EditorBanners } from './EditorBanners';
import { NotesCard } from './NotesCard';
import { StatusCard } from './StatusCard';
import { TotalsCard } from './TotalsCard';

// Constant elements: each section renders only for the state that it selects, not for every line edit.
const HEADER = (
  <>
    <EditorBanners />
    <StatusCard />
    <ConversionLink />
    <DetailsCard />
  </>
);
const FOOTER = (
  <>
    <TotalsCard />
    <NotesCard />
  </>
);

export function EditorBody(): ReactElement {
  const { updateInput, openSheet, setOpenLine } = useEditorActions();
  const lines = useEditorState((state) => state.input.lines);
  const currency = useEditorState((state) => state.input.currency);
  const openLine = useEditorState((state) => state.openLine);
  const isReadOnly = useEditorState((state) => state.isReadOnly);

  return (
    <LineList
      lines={lines}
      currency={currency}
      onChange={(updateLines) => updateInput((input) => ({ lines: updateLines(input.lines) }))}
      openLine={openLine}
      onOpenLine={setOpenLine}
      isReadOnly={isReadOnly}
      emptyMessage="Type a line, say it, or start from a preset."
      extraActions={[
        { label: 'Dictate', icon: 'mic-outline', onPress: () => openSheet('dictate') },
        { label: 'Preset', icon: 'albums-outline', onPress: () => openSheet('applyPreset') },
      ]}
      header={HEADER}
      footer={FOOTER}
    />
  );
}
