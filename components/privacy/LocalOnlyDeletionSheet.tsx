import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { INACTIVE_ACCOUNT_STATEMENT } from '@/domain/privacy/privacyNotice';

interface LocalOnlyDeletionSheetProps {
  visible: boolean;
  isOffline: boolean;
  onConfirm: () => void;
  onRetry: () => void;
  onClose: () => void;
}

/**
 * The choice that remains when the server has not confirmed deleting the synced copy. It replaces
 * DeleteAllSheet, so the buttons are ordered to make a late tap on that sheet's buttons harmless.
 */
export function LocalOnlyDeletionSheet({
  visible,
  isOffline,
  onConfirm,
  onRetry,
  onClose,
}: LocalOnlyDeletionSheetProps): ReactElement {
  return (
    <Sheet
      visible={visible}
      title={isOffline ? 'Can’t reach our server' : 'Our server had a problem'}
      onClose={onClose}
      footer={
        <>
          <Button label="Delete from this phone only" variant="danger" onPress={onConfirm} />
          <Button label="Try again now" icon="refresh" onPress={onRetry} />
          <Button label="Try later" variant="ghost" onPress={onClose} />
        </>
      }
    >
      <Text tone="muted">
        Nothing on this phone was deleted, because your synced copy may still be on our server.
      </Text>
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title="If you delete from this phone only"
        message={`You can’t open or delete that copy afterwards. ${INACTIVE_ACCOUNT_STATEMENT}`}
      />
    </Sheet>
  );
}
