import type { ReactElement } from 'react';

import { useGuardedExit } from '@/components/forms/useGuardedExit';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { showToast } from '@/components/ui/showToast';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ClientInput } from '@/domain/client';
import { useClientForm } from '@/hooks/clients/useClientForm';

import { ClientFields } from './ClientFields';
import { DuplicateClientSheet } from './DuplicateClientSheet';

interface ClientFormScreenProps {
  title: string;
  /** Read on mount only. */
  initialInput: ClientInput;
}

export function ClientFormScreen({ title, initialInput }: ClientFormScreenProps): ReactElement {
  const { guardRef, closeScreen } = useGuardedExit();
  const clientForm = useClientForm(initialInput, () => {
    showToast('Client saved');
    closeScreen();
  });
  const { form, isSaving, submitForm } = clientForm;

  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollBody>
        <ClientFields form={form} />
      </ScrollBody>
      <BottomBar>
        <Button label="Save client" loading={isSaving} onPress={submitForm} />
      </BottomBar>
      <DuplicateClientSheet clientForm={clientForm} />
      <UnsavedChangesGuard ref={guardRef} isDirty={form.formState.isDirty} onSave={submitForm} />
    </Screen>
  );
}
