import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { DocumentTotal } from '@/components/editor/DocumentTotal';
import { FormSheet } from '@/components/forms/FormSheet';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRegion } from '@/context/RuntimeContext';
import {
  createDiscountFormSchema,
  createDiscountFormValues,
  NO_DISCOUNT,
} from '@/domain/discountForm';
import { getCurrencySymbol } from '@/domain/money';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';
import { useLiveForm } from '@/hooks/useLiveForm';

import { NUMBER_FIELD_PROPS } from './numberFieldProps';

const TYPE_OPTIONS = [
  { value: 'percent', label: 'Percent' },
  { value: 'amount', label: 'Fixed amount' },
] as const;

export function DiscountSheet({ visible, onClose }: SheetVisibilityProps): ReactElement {
  const { locale } = useRegion();
  const { updateInput } = useEditorActions();
  const { currency, discountType, discountValue } = useEditorState((state) => state.input);
  const subtotal = useEditorState((state) => state.totals.subtotal);
  const [originalDiscount] = useState({ discountType, discountValue });
  const { form, hasInvalidText } = useLiveForm({
    schema: createDiscountFormSchema(currency, locale),
    defaultValues: createDiscountFormValues(originalDiscount, currency, locale),
    enabled: visible,
    onValidChange: updateInput,
  });
  const { value: selectedType, onChange: selectType } = useController({
    control: form.control,
    name: 'discountType',
  }).field;
  const handleDone = form.handleSubmit(() => onClose());
  const isCapped = discountType === 'amount' && discountValue > subtotal;
  const unitProps =
    selectedType === 'percent'
      ? { label: 'Percent off', suffix: '%' }
      : { label: 'Amount off', prefix: getCurrencySymbol(currency, locale) };

  function handleTypeChange(type: typeof selectedType): void {
    selectType(type);
    void form.trigger();
  }

  function handleRemove(): void {
    updateInput(NO_DISCOUNT);
    onClose();
  }

  return (
    <FormSheet
      visible={visible}
      title="Discount"
      hasUnappliedText={hasInvalidText}
      onDiscard={() => updateInput(originalDiscount)}
      onClose={onClose}
      headerAction={
        originalDiscount.discountType !== 'none' && (
          <IconButton
            icon="trash-outline"
            label="Remove discount"
            variant="danger"
            onPress={handleRemove}
          />
        )
      }
      footer={
        <>
          <DocumentTotal />
          <Button label="Done" onPress={handleDone} />
        </>
      }
    >
      <SegmentedControl
        label="Discount type"
        options={TYPE_OPTIONS}
        value={selectedType}
        onChange={handleTypeChange}
      />
      <FormTextField
        {...NUMBER_FIELD_PROPS}
        {...unitProps}
        control={form.control}
        name="discountValue"
        hint={
          isCapped
            ? 'That’s more than the subtotal, so only the subtotal comes off.'
            : 'Taken off before tax.'
        }
        onSubmitEditing={() => handleDone()}
      />
    </FormSheet>
  );
}
