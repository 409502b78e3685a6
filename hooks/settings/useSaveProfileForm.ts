import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';

import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/context/RuntimeContext';
import { updateProfile } from '@/db/businessProfile';
import type { ProfileChanges } from '@/domain/businessProfile';
import { pickChangedFields } from '@/domain/profileForms';
import { checkFulfilled } from '@/hooks/checkFulfilled';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useProfile } from '@/hooks/useProfile';

/** Returns a function that writes the fields edited since mount, and resolves to whether it committed. */
export function useSaveProfileForm(
  successMessage: string,
): (values: ProfileChanges) => Promise<boolean> {
  const { haptics } = useServices();
  const { showToast } = useToast();
  const [initialProfile] = useState(useProfile());
  const { mutateAsync } = useDatabaseMutation(updateProfile, {
    onSuccess: () => {
      haptics.playFeedback('saved');
      showToast(successMessage);
    },
  });

  return async (values) => {
    const changes = pickChangedFields(values, initialProfile);
    return isEmpty(changes) || checkFulfilled(mutateAsync(changes));
  };
}
