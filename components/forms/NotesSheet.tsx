import type { ReactElement } from 'react';

import { longTextSchema } from '@/domain/fieldSchemas';

import { FieldSheet } from './FieldSheet';
import type { SheetVisibilityProps } from './SheetSlot';

interface NotesSheetProps extends SheetVisibilityProps {
  notes: string;
  onChange: (notes: string) => void;
}

export function NotesSheet({ notes, ...sheetProps }: NotesSheetProps): ReactElement {
  return (
    <FieldSheet
      {...sheetProps}
      title="Notes"
      schema={longTextSchema}
      value={notes}
      initialText={notes}
      fieldProps={{
        label: 'Notes for the client',
        hint: 'Printed at the bottom of the PDF.',
        placeholder: 'A warranty, a thank-you, what comes next',
        multiline: true,
        autoFocus: true,
        autoCapitalize: 'sentences',
      }}
    />
  );
}
