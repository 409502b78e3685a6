import { useEffect, useState } from 'react';

import { useIsScreenFocused } from '@/components/ui/useIsScreenFocused';
import { onForeground } from '@/context/appState';
import { useRuntime } from '@/context/RuntimeContext';
import { createDictationStore, type DictationStore } from '@/store/dictationStore';

/** Creates a screen's dictation store. The microphone is on only while that screen is focused. */
export function useDictation(initialText = ''): DictationStore {
  const runtime = useRuntime();
  const isScreenFocused = useIsScreenFocused();
  const [store] = useState(() => createDictationStore(runtime, initialText));

  useEffect(() => {
    if (!isScreenFocused) return undefined;
    const { recheckAccess, cancelListening } = store.getState();
    void recheckAccess();
    const unsubscribe = onForeground(() => void recheckAccess());
    return () => {
      unsubscribe();
      void cancelListening();
    };
  }, [isScreenFocused, store]);

  return store;
}
