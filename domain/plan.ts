import { formatCalendarDate, getCalendarDate } from './calendarDate';
import type { Entitlement } from './entitlement';

export type PlanStatus = 'free' | 'pro' | 'lapsed';

/** Why a store request gave no result. A request that the user cancels is not a failure. */
export type StoreFailure = 'offline' | 'unavailable' | 'failed';

export type RestoreResult = 'found' | 'none' | StoreFailure;

/** The store does not report whether a subscription will renew, so the text promises no renewal. */
export function formatProPeriod(entitlement: Entitlement | null, locale: string): string {
  if (!entitlement?.expiresAt) return 'Active';
  const expiryDate = getCalendarDate(new Date(entitlement.expiresAt));
  return `Paid through ${formatCalendarDate(expiryDate, locale)}`;
}
