import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

interface FormSheetProps extends SheetProps {
  /** Whether the fields hold text that closing the sheet would lose. */
  hasUnappliedText: () => boolean;
  /** Reverts the edits that the sheet has already applied. */
  onDiscard?: () => void;
}

/** A Sheet that asks before a drag, a backdrop press or the back button discards typed text. */
export function FormSheet({
  hasUnappliedText,
  onDiscard,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDismiss(): void {
    if (hasUnappliedText()) setIsConfirming(true);
    else onClose();
  }

  function handleDiscard(): void {
    setIsConfirming(false);
    onDiscard?.();
    onClose();
  }

  return (
    <>
      <Sheet {...sheetProps} onClose={handleDismiss}>
        {children}
      </Sheet>
      <ConfirmSheet
        visible={isConfirming}
        title="Discard what you typed?"
        message="It isn’t finished, so it can’t be kept yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={handleDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
