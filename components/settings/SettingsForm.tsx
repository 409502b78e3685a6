import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useGuardedExit } from '@/components/forms/useGuardedExit';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ProfileChanges } from '@/domain/businessProfile';
import { useSaveProfileForm } from '@/hooks/settings/useSaveProfileForm';
import { useFormSubmit } from '@/hooks/useFormSubmit';

interface SettingsFormProps<Values extends FieldValues, Output> {
  title: string;
  successMessage: string;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

/** A screen that saves its form to the business profile, then closes. */
export function SettingsForm<Values extends FieldValues, Output extends ProfileChanges>({
  title,
  successMessage,
  form,
  children,
}: SettingsFormProps<Values, Output>): ReactElement {
  const submitForm = useFormSubmit(form, useSaveProfileForm(successMessage));
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { guardRef, closeScreen } = useGuardedExit();

  async function handleSave(): Promise<void> {
    if (await submitForm()) closeScreen();
  }

  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollBody>{children}</ScrollBody>
      <BottomBar>
        <Button label="Save" loading={isSubmitting} onPress={handleSave} />
      </BottomBar>
      <UnsavedChangesGuard ref={guardRef} isDirty={isDirty} onSave={submitForm} />
    </Screen>
  );
}
