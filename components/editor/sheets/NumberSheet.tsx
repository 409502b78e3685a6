import type { ReactElement } from 'react';
import { z } from 'zod';

import { DOCUMENT_TYPE_OPTIONS } from '@/components/documents/documentTypeOptions';
import { FieldSheet } from '@/components/forms/FieldSheet';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { documentNumberSchema } from '@/domain/document';
import { changeType } from '@/domain/documentEdits';
import { DOCUMENT_TYPE_LABELS } from '@/domain/documentStatus';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';
import { useDocumentNumber } from '@/hooks/editor/useDocumentNumber';

/** Before the first save, an empty field asks for the next number. */
const optionalNumberSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(documentNumberSchema.nullable());

export function NumberSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { updateInput } = useEditorActions();
  const { number: displayedNumber, isInUse } = useDocumentNumber();
  const { type, number, convertedFromId } = useEditorState((state) => state.input);
  const isSaved = useEditorState((state) => state.savedDocument !== null);

  return (
    <FieldSheet<string | null>
      {...sheetProps}
      title="Type and number"
      schema={isSaved ? documentNumberSchema : optionalNumberSchema}
      value={number}
      initialText={number ?? ''}
      onChange={(typedNumber) => updateInput({ number: typedNumber })}
      fieldProps={{
        label: 'Number',
        placeholder: isSaved ? undefined : displayedNumber,
        hint: isSaved ? undefined : 'Leave this empty to use the next number.',
        error: isInUse ? `Another ${type} has this number. Enter a different one` : undefined,
        autoCapitalize: 'characters',
        autoCorrect: false,
        returnKeyType: 'done',
      }}
    >
      {isSaved || convertedFromId !== null ? (
        <TextField
          label="Type"
          value={DOCUMENT_TYPE_LABELS[type]}
          hint="The type can’t change once a document is saved or converted."
          editable={false}
        />
      ) : (
        <SelectField
          label="Type"
          options={DOCUMENT_TYPE_OPTIONS}
          value={type}
          onChange={(nextType) => updateInput((input) => changeType(input, nextType))}
        />
      )}
    </FieldSheet>
  );
}
