import { type ReactElement, useMemo } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import { useRegion } from '@/context/RuntimeContext';
import { addCalendarDays, formatShortDate } from '@/domain/calendarDate';
import { alignTermsWithDueDays, parseTermsDueDays } from '@/domain/paymentTerms';
import { createDefaultsFieldSchemas } from '@/domain/profileForms';
import { useToday } from '@/hooks/useClock';

import { FormSection } from './FormSection';
import type { DefaultsForm } from './useDefaultsForm';

const LINKED_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** An edit to either field updates the other, so the due date never contradicts the printed terms. */
export function PaymentTermsSection({ form }: { form: DefaultsForm }): ReactElement {
  const { control, setValue, setFocus } = form;
  const { locale } = useRegion();
  const today = useToday();
  const dueDays = useController({ control, name: 'defaultDueDays' });
  const terms = useController({ control, name: 'defaultTerms' });
  const dueDaysSchema = useMemo(() => createDefaultsFieldSchemas(locale).defaultDueDays, [locale]);

  function formatExample(): string {
    const { success, data } = dueDaysSchema.safeParse(dueDays.field.value);
    if (!success) return 'Sets the due date of new documents';
    return `An invoice made today is due ${formatShortDate(addCalendarDays(today, data), locale, today)}`;
  }

  function handleDueDaysChange(text: string): void {
    dueDays.field.onChange(text);
    const { success, data } = dueDaysSchema.safeParse(text);
    if (!success) return;
    setValue('defaultTerms', alignTermsWithDueDays(terms.field.value, data), LINKED_EDIT_OPTIONS);
  }

  function handleTermsChange(text: string): void {
    terms.field.onChange(text);
    const statedDueDays = parseTermsDueDays(text);
    if (statedDueDays === null) return;
    setValue('defaultDueDays', String(statedDueDays), LINKED_EDIT_OPTIONS);
  }

  return (
    <FormSection icon="calendar-outline" title="Payment terms" subtitle={formatExample()}>
      <TextField
        ref={dueDays.field.ref}
        label="Days to pay"
        suffix="days"
        value={dueDays.field.value}
        error={dueDays.fieldState.error?.message}
        onChangeText={handleDueDaysChange}
        onBlur={dueDays.field.onBlur}
        inputMode="numeric"
        selectTextOnFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('defaultTerms')}
      />
      <TextField
        ref={terms.field.ref}
        label="Terms"
        hint="Printed on each document. Follows the days to pay."
        value={terms.field.value}
        error={terms.fieldState.error?.message}
        onChangeText={handleTermsChange}
        onBlur={terms.field.onBlur}
        multiline
      />
    </FormSection>
  );
}
