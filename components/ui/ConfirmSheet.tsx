import type { ReactElement } from 'react';

import { Button, type ButtonAction } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose' | 'children'> {
  message: string;
  confirmLabel: string;
  /** The sheet stays open until the caller sets `visible` to false. */
  onConfirm: () => void;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and blocks every way to close the sheet. */
  loading?: boolean;
  secondaryAction?: ButtonAction;
  cancelLabel?: string;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  destructive = false,
  loading = false,
  secondaryAction,
  cancelLabel = 'Cancel',
  children,
}: ConfirmSheetProps): ReactElement {
  function handleClose(): void {
    if (!loading) onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={handleClose}
      footer={
        <>
          {secondaryAction && (
            <Button {...secondaryAction} variant="secondary" disabled={loading} />
          )}
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="ghost" disabled={loading} onPress={onClose} />
        </>
      }
    >
      <Text tone="muted" className="pb-1">
        {message}
      </Text>
      {children}
    </Sheet>
  );
}
