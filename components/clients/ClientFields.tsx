import type { ReactElement } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';

import { ContactFields } from '@/components/forms/ContactFields';
import { FormTextField } from '@/components/ui/FormTextField';
import type { ClientInput } from '@/domain/client';

export function ClientFields({ form }: { form: UseFormReturn<ClientInput> }): ReactElement {
  const { control, setFocus, formState } = form;

  return (
    <FormProvider {...form}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Person or business"
        autoFocus={!formState.defaultValues?.name}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        onNextKeyPress={() => setFocus('email')}
      />
      <ContactFields />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Gate code, best time to call"
        hint="Only for you. Notes are never printed."
        multiline
      />
    </FormProvider>
  );
}
