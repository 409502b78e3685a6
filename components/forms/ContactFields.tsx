import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';

type ContactValues = Record<'email' | 'phone' | 'address', string>;

/** The email, phone and address fields of the form in the enclosing FormProvider. */
export function ContactFields(): ReactElement {
  const { control, setFocus } = useFormContext<ContactValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="Optional"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        onNextKeyPress={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        keyboardType="phone-pad"
        autoComplete="tel"
        onNextKeyPress={() => setFocus('address')}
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
    </>
  );
}
