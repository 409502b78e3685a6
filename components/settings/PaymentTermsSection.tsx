import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { useRegion } from '@/context/RuntimeContext';
import { addCalendarDays, formatShortDate } from '@/domain/calendarDate';
import { createDefaultsFieldSchemas } from '@/domain/profileForms';
import type { DefaultsForm } from '@/hooks/settings/useDefaultsForm';
import { useToday } from '@/hooks/useClock';

import { FormSection } from './FormSection';

export function PaymentTermsSection({ form }: { form: DefaultsForm }): ReactElement {
  const { control, setFocus } = form;
  const { locale } = useRegion();
  const today = useToday();
  const dueDaysText = useWatch({ control, name: 'defaultDueDays' });
  const dueDaysSchema = useMemo(() => createDefaultsFieldSchemas(locale).defaultDueDays, [locale]);

  function formatExample(): string {
    const dueDays = dueDaysSchema.safeParse(dueDaysText);
    if (!dueDays.success) return 'Sets the due date of new documents';
    const dueDate = addCalendarDays(today, dueDays.data);
    return `An invoice made today is due ${formatShortDate(dueDate, locale, today)}`;
  }

  return (
    <FormSection icon="calendar-outline" title="Payment terms" subtitle={formatExample()}>
      <FormTextField
        control={control}
        name="defaultDueDays"
        label="Days to pay"
        suffix="days"
        inputMode="numeric"
        selectTextOnFocus
        onNextKeyPress={() => setFocus('defaultTerms')}
      />
      <FormTextField
        control={control}
        name="defaultTerms"
        label="Terms"
        hint="Printed on your documents. Follows the days above."
        multiline
      />
    </FormSection>
  );
}
