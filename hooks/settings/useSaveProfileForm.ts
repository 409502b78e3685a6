import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';

import { updateProfile } from '@/db/businessProfile';
import type { ProfileChanges } from '@/domain/businessProfile';
import { pickChangedFields } from '@/domain/profileForms';
import { checkFulfilled } from '@/hooks/checkFulfilled';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useProfile } from '@/hooks/useProfile';
import { useSuccessFeedback } from '@/hooks/useSuccessFeedback';

/** Returns a function that writes the fields edited since mount, and resolves to whether it committed. */
export function useSaveProfileForm(
  successMessage: string,
): (values: ProfileChanges) => Promise<boolean> {
  const showSuccess = useSuccessFeedback();
  const [initialProfile] = useState(useProfile());
  const { mutateAsync } = useDatabaseMutation(updateProfile, {
    onSuccess: () => showSuccess('saved', successMessage),
  });

  return async (values) => {
    const changes = pickChangedFields(values, initialProfile);
    return isEmpty(changes) || checkFulfilled(mutateAsync(changes));
  };
}
