import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { createLineInput } from '@/domain/lineItem';
import type { EditorStore } from '@/store/editorStore';

/** Acts on the `fix` and `save` parameters, then clears them so that they can be passed again. */
export function useEditorRouteParams(store: EditorStore, saveDocument: () => unknown): void {
  const { fix, save } = useLocalSearchParams<{ fix?: 'lines' | 'client'; save?: '1' }>();

  const handleParams = useEffectEvent(() => {
    const { input, isReadOnly, actions } = store.getState();
    router.setParams({ fix: undefined, save: undefined });
    if (isReadOnly) return;
    if (save) saveDocument();
    if (fix === 'client') actions.openSheet('client');
    if (fix === 'lines') {
      const line =
        input.lines.find(({ needsReview }) => needsReview) ??
        input.lines.find(({ rateMinor }) => rateMinor === 0);
      actions.setOpenLine(line ?? createLineInput());
    }
  });

  useEffect(() => {
    if (fix || save) handleParams();
  }, [fix, save]);
}
