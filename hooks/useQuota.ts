import { getQuota } from '@/db/quota';
import { getMonthKey } from '@/domain/calendarDate';
import { countRemainingInvoices, type QuotaCounter } from '@/domain/quota';

import { useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsPro } from './useEntitlement';

/** Returns this month's free quota; null for a Pro user, and until it has loaded. */
export function useQuota(): QuotaCounter | null {
  const isPro = useIsPro();
  const monthKey = getMonthKey(useToday());
  const { data = null } = useDatabaseQuery(['quota', monthKey], (session) =>
    getQuota(session, monthKey),
  );
  return isPro ? null : data;
}

export function useIsQuotaExhausted(): boolean {
  const quota = useQuota();
  return quota !== null && countRemainingInvoices(quota) === 0;
}
