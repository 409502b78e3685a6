import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useIsQuotaExhausted } from '@/hooks/useQuota';

export function QuotaNotice(): ReactElement | null {
  if (!useIsQuotaExhausted()) return null;

  return (
    <Banner
      title="No free invoices left this month"
      message="A draft is kept until you can save it."
      action={{ label: 'Get more invoices', onPress: () => router.navigate('/upgrade') }}
    />
  );
}
