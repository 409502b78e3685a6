import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useBackupNotice } from '@/hooks/home/useBackupNotice';

export function BackupNotice(): ReactElement | null {
  const { isVisible, dismissNotice } = useBackupNotice();
  if (!isVisible) return null;

  function handleExportPress(): void {
    dismissNotice();
    router.navigate('/privacy/export');
  }

  return (
    <Banner
      icon="phone-portrait-outline"
      title="Keep your own copy"
      message="Your documents are not in this phone’s backups. Export them before you change phones."
      action={{ label: 'Export a copy', onPress: handleExportPress }}
      onDismiss={dismissNotice}
    />
  );
}
