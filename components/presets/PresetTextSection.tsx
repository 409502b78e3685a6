import { type ReactElement, useState } from 'react';

import { NotesSheet } from '@/components/forms/NotesSheet';
import { SheetSlot } from '@/components/forms/SheetSlot';
import { TermsSheet } from '@/components/forms/TermsSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PresetInput } from '@/domain/preset';

const MAX_TEXT_LINES = 4;

type PresetText = Pick<PresetInput, 'terms' | 'notes'>;

interface PresetTextSectionProps extends PresetText {
  onChange: (changes: Partial<PresetText>) => void;
}

export function PresetTextSection({
  terms,
  notes,
  onChange,
}: PresetTextSectionProps): ReactElement {
  const [openField, setOpenField] = useState<keyof PresetText | null>(null);

  function renderSheet(field: keyof PresetText, visible: boolean): ReactElement {
    const sheetProps = {
      visible,
      onChange: (text: string): void => onChange({ [field]: text }),
      onClose: (): void => setOpenField(null),
    };
    return field === 'terms' ? (
      <TermsSheet {...sheetProps} terms={terms} />
    ) : (
      <NotesSheet {...sheetProps} notes={notes} />
    );
  }

  return (
    <>
      <SectionHeader title="Added with the lines" />
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title="Payment terms"
          subtitle={terms || 'Keep the document’s own'}
          numberOfLines={MAX_TEXT_LINES}
          onPress={() => setOpenField('terms')}
        />
        <ListRow
          icon="chatbox-ellipses-outline"
          title="Notes"
          subtitle={notes || 'None'}
          numberOfLines={MAX_TEXT_LINES}
          onPress={() => setOpenField('notes')}
        />
      </RowGroup>
      <SheetSlot subject={openField}>{renderSheet}</SheetSlot>
    </>
  );
}
