import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { ClientInput } from '@/domain/client';

export function ClientFields({ form }: { form: UseFormReturn<ClientInput> }): ReactElement {
  const { control, setFocus, formState } = form;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Person or business"
        autoFocus={!formState.defaultValues?.name}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="Optional"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        placeholder="Optional"
        multiline
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Gate code, best time to call"
        hint="Only for you. Notes are never printed."
        multiline
      />
    </>
  );
}
