import { type ReactElement, type ReactNode, useRef } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import {
  UnsavedChangesGuard,
  type UnsavedChangesGuardHandle,
} from '@/components/navigation/UnsavedChangesGuard';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ProfileChanges } from '@/domain/businessProfile';
import { useSaveProfileForm } from '@/hooks/settings/useSaveProfileForm';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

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
  const saveProfileForm = useSaveProfileForm(successMessage);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const runExclusive = useExclusiveAction();
  const guardRef = useRef<UnsavedChangesGuardHandle>(null);

  async function submitForm(): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      isSaved = await saveProfileForm(values);
    })();
    return isSaved;
  }

  async function handleSave(): Promise<void> {
    if (!(await runExclusive(submitForm))) return;
    guardRef.current?.allowExit();
    navigateBack();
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
