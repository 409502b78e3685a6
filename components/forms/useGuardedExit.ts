import { type RefObject, useRef } from 'react';

import type { UnsavedChangesGuardHandle } from '@/components/navigation/UnsavedChangesGuard';
import { navigateBack } from '@/components/ui/navigateBack';

interface GuardedExit {
  /** For the screen's UnsavedChangesGuard. */
  guardRef: RefObject<UnsavedChangesGuardHandle | null>;
  /** Disables the guard. */
  allowExit: () => void;
  /** Disables the guard and goes back. */
  closeScreen: () => void;
}

export function useGuardedExit(): GuardedExit {
  const guardRef = useRef<UnsavedChangesGuardHandle>(null);

  function allowExit(): void {
    guardRef.current?.allowExit();
  }

  function closeScreen(): void {
    allowExit();
    navigateBack();
  }

  return { guardRef, allowExit, closeScreen };
}
