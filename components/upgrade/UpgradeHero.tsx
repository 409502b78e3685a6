import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useRegion } from '@/context/RuntimeContext';
import { formatCalendarDate } from '@/domain/calendarDate';
import { formatProPeriod } from '@/domain/plan';
import { formatQuota, FREE_INVOICES_PER_MONTH } from '@/domain/quota';
import { usePlanStatus } from '@/hooks/billing/usePlanStatus';
import type { UpgradeReason } from '@/hooks/billing/useUpgradeFlow';
import { useToday } from '@/hooks/useClock';
import { useEntitlement, useIsPro } from '@/hooks/useEntitlement';
import { useQuota } from '@/hooks/useQuota';

function usePlanMessage(reason: UpgradeReason): string {
  const { locale } = useRegion();
  const planStatus = usePlanStatus();
  const entitlement = useEntitlement();
  const quota = useQuota();
  const month = formatCalendarDate(useToday(), locale, 'month');

  if (planStatus === 'pro') {
    return `${formatProPeriod(entitlement, locale)}. You can change or cancel your plan in the store.`;
  }
  if (reason === 'quota') {
    return `You’ve used your ${FREE_INVOICES_PER_MONTH} free invoices for ${month}, and get ${FREE_INVOICES_PER_MONTH} more next month. Your draft is kept.`;
  }
  const planText =
    planStatus === 'lapsed' ? 'Pro has ended. Your work is kept.' : 'Estimates are always free.';
  return quota ? `${planText}\nInvoices: ${formatQuota(quota)}.` : planText;
}

export function UpgradeHero({ reason }: { reason: UpgradeReason }): ReactElement {
  const isPro = useIsPro();
  const message = usePlanMessage(reason);

  return (
    <HeroCard className="p-5">
      <Chip
        label="Saybill Pro"
        tone="accent"
        size="large"
        icon={isPro ? 'checkmark-circle' : undefined}
        className="self-start"
      />
      <Text role="heading" variant="title" tone="on-hero" className="mb-1.5 mt-3.5">
        {isPro ? 'You have Pro' : 'Bill every job,\nwith your logo on it'}
      </Text>
      <Text tone="on-hero-muted">{message}</Text>
    </HeroCard>
  );
}
