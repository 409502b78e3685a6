import type { ReactElement } from 'react';

import { DocumentTotal } from '@/components/editor/DocumentTotal';
import { FieldSheet } from '@/components/forms/FieldSheet';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { useRegion } from '@/context/RuntimeContext';
import { createPercentInputSchema, formatNumberInput } from '@/domain/numberInput';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';

import { NUMBER_FIELD_PROPS } from './numberFieldProps';

export function TaxSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { locale } = useRegion();
  const { updateInput } = useEditorActions();
  const taxRate = useEditorState((state) => state.input.taxRate);

  return (
    <FieldSheet
      {...sheetProps}
      title="Tax"
      schema={createPercentInputSchema(locale)}
      value={taxRate}
      initialText={taxRate === 0 ? '' : formatNumberInput(taxRate, locale)}
      onChange={(percent) => updateInput({ taxRate: percent })}
      fieldProps={{
        ...NUMBER_FIELD_PROPS,
        label: 'Tax rate',
        suffix: '%',
        hint: 'Added to taxable lines, after any discount.',
      }}
      summary={<DocumentTotal />}
    />
  );
}
