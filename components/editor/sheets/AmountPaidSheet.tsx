import type { ReactElement } from 'react';

import { AmountSummary } from '@/components/forms/AmountSummary';
import { FieldSheet } from '@/components/forms/FieldSheet';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { useRegion } from '@/context/RuntimeContext';
import { OVERPAID_MESSAGE } from '@/domain/documentValidation';
import { getCurrencySymbol } from '@/domain/money';
import { createMoneyInputSchema, formatMoneyInput } from '@/domain/numberInput';
import { computeBalanceDue } from '@/domain/totals';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';

import { NUMBER_FIELD_PROPS } from './numberFieldProps';

export function AmountPaidSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { locale } = useRegion();
  const { updateInput } = useEditorActions();
  const { currency, amountPaidMinor } = useEditorState((state) => state.input);
  const total = useEditorState((state) => state.totals.total);
  const balanceDue = computeBalanceDue({ total, amountPaidMinor });

  return (
    <FieldSheet
      {...sheetProps}
      title="Already paid"
      schema={createMoneyInputSchema(currency, locale).refine(
        (amountMinor) => amountMinor <= total,
        OVERPAID_MESSAGE,
      )}
      value={amountPaidMinor}
      initialText={amountPaidMinor === 0 ? '' : formatMoneyInput(amountPaidMinor, currency, locale)}
      onChange={(amountMinor) => updateInput({ amountPaidMinor: amountMinor })}
      fieldProps={{
        ...NUMBER_FIELD_PROPS,
        label: 'Amount received',
        prefix: getCurrencySymbol(currency, locale),
        hint: 'A deposit or partial payment. It doesn’t change the tax.',
      }}
      summary={
        <AmountSummary
          label="Balance due"
          amountMinor={balanceDue < 0 ? null : balanceDue}
          currency={currency}
        />
      }
    />
  );
}
