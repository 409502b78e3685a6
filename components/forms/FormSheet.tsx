import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

const DEFAULT_DISCARD_PROMPT = {
  title: 'Discard what you typed?',
  message: 'If you close this now, it won’t be kept.',
};

interface FormSheetProps extends SheetProps {
  /** Whether the fields hold text that closing the sheet would lose. */
  hasUnappliedText: () => boolean;
  discardPrompt?: typeof DEFAULT_DISCARD_PROMPT;
  /** Called on each attempt to dismiss the sheet, before any prompt. */
  onDismiss?: () => void;
  /** Reverts the edits that the sheet has already applied. */
  onDiscard?: () => void;
}

/** A Sheet that asks before a drag, a backdrop press or the back button discards typed text. */
export function FormSheet({
  hasUnappliedText,
  discardPrompt = DEFAULT_DISCARD_PROMPT,
  onDismiss,
  onDiscard,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDismiss(): void {
    onDismiss?.();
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
        {...discardPrompt}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={handleDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
