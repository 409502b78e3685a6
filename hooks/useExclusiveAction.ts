import { Mutex } from 'async-mutex';
import { useState } from 'react';

/**
 * Returns a function that runs `action`, or resolves to false while an earlier one is running. A
 * disabled button is not enough against a double tap: it takes effect only after the next render.
 */
export function useExclusiveAction(): (action: () => Promise<boolean>) => Promise<boolean> {
  const [mutex] = useState(() => new Mutex());
  return async (action) => !mutex.isLocked() && mutex.runExclusive(action);
}
