import { type ReactElement, useEffect, useState } from 'react';

import { KeyboardDismisser } from './KeyboardDismisser';
import { SheetLayer } from './SheetLayer';
import type { SheetContentProps } from './SheetPanel';
import { useIsScreenFocused } from './useIsScreenFocused';
import { SHEET_TRANSITION_MS } from './useSheetMotion';

export interface SheetProps extends SheetContentProps {
  visible: boolean;
  /** Called by a drag, a backdrop press, the Android back button and the VoiceOver escape. */
  onClose: () => void;
}

/**
 * A bottom sheet. Its children mount each time that it opens, and unmount after the exit
 * transition. It is hidden while another screen covers its own.
 */
export function Sheet({ visible, ...layerProps }: SheetProps): ReactElement | null {
  const isScreenFocused = useIsScreenFocused();
  const isOpen = visible && isScreenFocused;
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [openCount, setOpenCount] = useState(0);

  if (isOpen && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  }
  if (!isOpen && phase === 'open') setPhase('closing');

  useEffect(() => {
    if (phase !== 'closing') return undefined;
    const timer = setTimeout(() => setPhase('closed'), SHEET_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  if (phase === 'closed') return null;

  return (
    <>
      {isOpen && <KeyboardDismisser />}
      <SheetLayer key={openCount} {...layerProps} isOpen={isOpen} />
    </>
  );
}
