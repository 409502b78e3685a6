import type { BannerTone } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import type { RestoreResult, StoreFailure } from '@/domain/plan';

interface StoreNotice {
  title: string;
  message: string;
  tone: BannerTone;
  icon: IconName;
}

const OFFLINE = {
  title: 'You’re offline',
  tone: 'warning',
  icon: 'cloud-offline-outline',
} as const;
const FAILED = { tone: 'danger', icon: 'warning-outline' } as const;

const UNAVAILABLE_NOTICE: StoreNotice = {
  title: 'The store isn’t available',
  message: 'Pro can’t be bought or restored right now. The free plan works as usual.',
  tone: 'info',
  icon: 'bag-outline',
};

export const CATALOG_NOTICES: Record<StoreFailure, StoreNotice> = {
  offline: { ...OFFLINE, message: 'Connect to the internet to see the price.' },
  unavailable: UNAVAILABLE_NOTICE,
  failed: {
    ...FAILED,
    title: 'Could not get the price',
    message: 'The store didn’t answer. Try again in a moment.',
  },
};

export const PURCHASE_NOTICES: Record<StoreFailure, StoreNotice> = {
  offline: { ...OFFLINE, message: 'Connect to the internet, then try again.' },
  unavailable: UNAVAILABLE_NOTICE,
  failed: {
    ...FAILED,
    title: 'The purchase didn’t go through',
    message: 'Try again. If the store charged you, tap Restore purchase.',
  },
};

export const PAYMENT_PENDING_NOTICE: StoreNotice = {
  title: 'Your payment is pending',
  message: 'Pro starts once the store confirms it.',
  tone: 'info',
  icon: 'time-outline',
};

export const RESTORE_NOTICES: Record<RestoreResult, StoreNotice> = {
  found: {
    title: 'Pro is restored',
    message:
      'Documents from an earlier install don’t come back with it. If you exported them, you can import that file from Privacy.',
    tone: 'success',
    icon: 'checkmark-circle-outline',
  },
  none: {
    title: 'No active purchase found',
    message:
      'If you pay for Pro, sign in to the store with the account that bought it, then try again.',
    tone: 'info',
    icon: 'search-outline',
  },
  offline: PURCHASE_NOTICES.offline,
  unavailable: UNAVAILABLE_NOTICE,
  failed: { ...CATALOG_NOTICES.failed, title: 'Could not restore your purchase' },
};
