import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { onBackground } from '@/context/appState';
import { deleteUnsavedDraft, putUnsavedDraft } from '@/db/unsavedDrafts';
import type { DraftContent } from '@/domain/unsavedDraft';

import { checkFulfilled } from './checkFulfilled';
import { useDatabaseMutation } from './useDatabaseMutation';

const AUTOSAVE_DELAY_MS = 400;
const AUTOSAVE_MAX_DELAY_MS = 2_000;

/** A `content` of null deletes the stored draft. */
interface DraftAutosave {
  /** Writes shortly, or at once if the screen unmounts or the app goes to the background. */
  scheduleWrite: (content: DraftContent | null) => void;
  /** Replaces any scheduled write. Returns whether it committed; a failure shows a toast. */
  writeNow: (content: DraftContent | null) => Promise<boolean>;
}

export function useDraftAutosave(documentId: string): DraftAutosave {
  const { mutate, mutateAsync } = useDatabaseMutation(
    (session, content: DraftContent | null, now) =>
      content
        ? putUnsavedDraft(session, { documentId, content }, now)
        : deleteUnsavedDraft(session, documentId),
    { errorMessage: 'Could not keep your latest changes. Check your phone’s storage' },
  );
  const scheduleWrite = useDebouncedCallback(mutate, AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_MAX_DELAY_MS,
  });

  useEffect(() => {
    const unsubscribe = onBackground(scheduleWrite.flush);
    return () => {
      unsubscribe();
      scheduleWrite.flush();
    };
  }, [scheduleWrite]);

  function writeNow(content: DraftContent | null): Promise<boolean> {
    scheduleWrite.cancel();
    return checkFulfilled(mutateAsync(content));
  }

  return { scheduleWrite, writeNow };
}
