import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';

/** Call the result whenever data leaves the phone; "Sent from this phone" shows the time. */
export function useRecordChannelUse(): (channel: 'ads' | 'onlineSpeech') => void {
  return useStore(useRuntime().privacyStore, (state) => state.recordChannelUse);
}
