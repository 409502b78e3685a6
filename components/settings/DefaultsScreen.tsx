import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { useDefaultsForm } from '@/hooks/settings/useDefaultsForm';

import { CurrencyField } from './CurrencyField';
import { FormSection } from './FormSection';
import { NumberingSection } from './NumberingSection';
import { PaymentTermsSection } from './PaymentTermsSection';
import { SettingsForm } from './SettingsForm';

export function DefaultsScreen(): ReactElement {
  const form = useDefaultsForm();

  return (
    <SettingsForm title="Defaults and numbering" successMessage="Defaults saved" form={form}>
      <FormSection
        icon="cash-outline"
        title="Currency and tax"
        subtitle="Changes affect new documents only"
      >
        <Controller
          control={form.control}
          name="currency"
          render={({ field }) => <CurrencyField value={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          control={form.control}
          name="defaultTaxRate"
          label="Tax rate"
          placeholder="0"
          suffix="%"
          inputMode="decimal"
          selectTextOnFocus
          onNextKeyPress={() => form.setFocus('defaultDueDays')}
        />
      </FormSection>
      <PaymentTermsSection form={form} />
      <NumberingSection form={form} type="invoice" />
      <NumberingSection form={form} type="estimate" />
    </SettingsForm>
  );
}
