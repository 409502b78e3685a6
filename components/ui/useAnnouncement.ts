import { useEffect } from 'react';

import { announceMessage } from './announceMessage';

/** Speaks `message` through the screen reader whenever it changes to a non-empty string. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
