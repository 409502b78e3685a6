import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { ContactFields } from '@/components/forms/ContactFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { businessSnapshotSchema, createBusinessSnapshot } from '@/domain/businessProfile';
import { useProfile } from '@/hooks/useProfile';

import { FormSection } from './FormSection';
import { SettingsForm } from './SettingsForm';

export function ProfileScreen(): ReactElement {
  const form = useForm({
    resolver: zodResolver(businessSnapshotSchema),
    defaultValues: createBusinessSnapshot(useProfile()),
    mode: 'onTouched',
  });
  const { control, setFocus } = form;

  return (
    <SettingsForm title="Business profile" successMessage="Business profile saved" form={form}>
      <FormSection
        icon="storefront-outline"
        title="Your details"
        subtitle="Printed at the top of drafts and new documents. Sent ones don’t change."
      >
        <FormTextField
          control={control}
          name="name"
          label="Business name"
          placeholder="Your business, or your own name"
          autoCapitalize="words"
          autoComplete="organization"
          onNextKeyPress={() => setFocus('email')}
        />
        <FormProvider {...form}>
          <ContactFields />
        </FormProvider>
        <FormTextField
          control={control}
          name="taxId"
          label="Tax ID"
          placeholder="EIN, VAT or GST number"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onNextKeyPress={() => setFocus('paymentInstructions')}
        />
      </FormSection>
      <FormSection
        icon="wallet-outline"
        title="Getting paid"
        subtitle="Printed on invoices as “How to pay”"
      >
        <FormTextField
          control={control}
          name="paymentInstructions"
          label="Payment instructions"
          placeholder="Bank details, a payment link, or who to make checks out to"
          multiline
          autoComplete="off"
        />
      </FormSection>
    </SettingsForm>
  );
}
