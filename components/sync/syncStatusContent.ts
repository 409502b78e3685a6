import type { IconName } from '@/components/ui/Icon';
import type { SyncStatus } from '@/domain/sync/syncStatus';

export const SYNC_STATUS_CONTENT: Record<SyncStatus, { icon: IconName; message: string }> = {
  locked: {
    icon: 'lock-closed',
    message: 'Keep a copy of your work in the cloud for as long as the app stays installed.',
  },
  unavailable: {
    icon: 'cloud-offline',
    message: 'Everything is saved on this phone. To keep a copy, export your data in Privacy.',
  },
  off: {
    icon: 'cloud-offline',
    message:
      'There is no copy in the cloud. Everything stays on this phone until you turn sync on.',
  },
  lapsed: {
    icon: 'pause',
    message: 'Everything is still on this phone. Renew Pro and sync picks up where it left off.',
  },
  rechecking: {
    icon: 'shield-checkmark',
    message: 'Sync continues once the store confirms your plan. Your work is safe on this phone.',
  },
  syncing: {
    icon: 'sync',
    message: 'Your changes are on their way. You can keep working while this finishes.',
  },
  offline: {
    icon: 'cloud-offline',
    message: 'Your work is safe on this phone. It syncs by itself when you’re back online.',
  },
  retrying: {
    icon: 'time',
    message: 'Your work is safe on this phone. Saybill keeps trying, so there’s nothing to redo.',
  },
  rejected: {
    icon: 'alert-circle',
    message: 'Everything else is synced. The list below shows what to check.',
  },
  synced: {
    icon: 'cloud-done',
    message: 'Your copy in the cloud is up to date. Each change syncs as soon as you save it.',
  },
};
