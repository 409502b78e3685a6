import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountSummary } from '@/components/forms/AmountSummary';
import { FormSheet } from '@/components/forms/FormSheet';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useRegion } from '@/context/RuntimeContext';
import { createLineFormSchema, createLineFormValues } from '@/domain/lineForm';
import type { LineContent, LineInput } from '@/domain/lineItem';
import { getLineTitle } from '@/domain/lineText';
import { computeLineAmount } from '@/domain/totals';
import { useLiveForm } from '@/hooks/useLiveForm';

import { LineFields } from './LineFields';
import { getDocumentFieldHint } from './reviewHints';
import { ReviewNote } from './ReviewNote';

interface LineSheetProps extends SheetVisibilityProps {
  originalLine: LineInput;
  /** A new line is added to the list once it has a description or a price. */
  isInList: boolean;
  currency: string;
  onChange: (line: LineInput) => void;
  /** Removes a new line from the list, with no Undo. */
  onRemove: () => void;
  onDelete: () => void;
}

/** Applies each valid edit at once, so the row and the totals follow the typing. */
export function LineSheet({
  visible,
  originalLine,
  isInList,
  currency,
  onChange,
  onRemove,
  onDelete,
  onClose,
}: LineSheetProps): ReactElement {
  const { locale } = useRegion();
  const [isNew] = useState(!isInList);
  const schema = useMemo(() => createLineFormSchema(currency, locale), [currency, locale]);

  function isBlankNewLine({ description, rateMinor }: LineContent): boolean {
    return isNew && description === '' && rateMinor === 0;
  }

  function applyContent(content: LineContent): void {
    if (isBlankNewLine(content)) onRemove();
    else onChange({ ...originalLine, ...content });
  }

  const { form, hasInvalidText } = useLiveForm({
    schema,
    defaultValues: createLineFormValues(originalLine, currency, locale),
    enabled: visible,
    onValidChange: applyContent,
  });
  const validContent = schema.safeParse(useWatch({ control: form.control })).data;

  const handleDone = form.handleSubmit((content) => {
    if (!isBlankNewLine(content)) {
      const description = getLineTitle(content);
      onChange({
        ...originalLine,
        ...content,
        description,
        needsReview: false,
        reviewReason: null,
      });
    }
    onClose();
  });

  function handleDelete(): void {
    onClose();
    onDelete();
  }

  const editTitle = originalLine.needsReview ? 'Check this line' : 'Edit line';
  const isPriceMissing =
    originalLine.needsReview && originalLine.rateMinor === 0 && !getDocumentFieldHint(originalLine);

  return (
    <FormSheet
      visible={visible}
      title={isNew ? 'New line' : editTitle}
      hasUnappliedText={hasInvalidText}
      onDiscard={() => applyContent(originalLine)}
      onClose={onClose}
      headerAction={
        !isNew && (
          <IconButton
            icon="trash-outline"
            label="Delete line"
            variant="danger"
            onPress={handleDelete}
          />
        )
      }
      footer={
        <>
          <AmountSummary
            label="Amount"
            amountMinor={validContent ? computeLineAmount(validContent) : null}
            currency={currency}
          />
          <Button label="Done" onPress={handleDone} />
        </>
      }
    >
      {originalLine.needsReview && <ReviewNote line={originalLine} />}
      <LineFields form={form} currency={currency} isNew={isNew} isPriceMissing={isPriceMissing} />
    </FormSheet>
  );
}
