import { router } from 'expo-router';
import { useEffect } from 'react';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/context/RuntimeContext';

/** Confirms, once and on Home, that this launch finished a deletion. */
export function DeletionConfirmation(): null {
  const { privacyStore, services } = useRuntime();

  useEffect(() => {
    if (!privacyStore.getState().hasUnconfirmedDeletion) return;
    privacyStore.setState({ hasUnconfirmedDeletion: false });
    // A restart opens the link that launched the app, if there was one.
    router.dismissTo('/');
    services.haptics.playFeedback('deleted');
    showToast('All your data was deleted from this phone');
  }, [privacyStore, services]);

  return null;
}
