import { useStore } from 'zustand';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/context/RuntimeContext';
import type { PrivacyState } from '@/store/privacyStore';

/** When `updatePrefs` returns false, the change has been reverted and a toast says so. */
export function usePrivacyPrefs(): Pick<PrivacyState, 'prefs' | 'updatePrefs'> {
  const { privacyStore } = useRuntime();
  return {
    prefs: useStore(privacyStore, (state) => state.prefs),
    async updatePrefs(changes) {
      const isSaved = await privacyStore.getState().updatePrefs(changes);
      if (!isSaved) showToast('Could not save that choice, try again', { tone: 'error' });
      return isSaved;
    },
  };
}
