import { eq } from 'drizzle-orm';

import { getCalendarDate, getMonthKey } from '@/domain/calendarDate';
import { countRemainingInvoices, type QuotaCounter } from '@/domain/quota';

import { quotaTable } from './schema/quota';
import type { Session } from './session';

export async function getQuota(session: Session, monthKey: string): Promise<QuotaCounter> {
  const quota = await session
    .select()
    .from(quotaTable)
    .where(eq(quotaTable.monthKey, monthKey))
    .get();
  return quota ?? { monthKey, used: 0, bonus: 0 };
}

export function getCurrentQuota(session: Session, now: Date): Promise<QuotaCounter> {
  return getQuota(session, getMonthKey(getCalendarDate(now)));
}

export async function putQuota(session: Session, quota: QuotaCounter): Promise<void> {
  await session
    .insert(quotaTable)
    .values(quota)
    .onConflictDoUpdate({ target: quotaTable.monthKey, set: quota });
}

/** Counts one invoice. Returns false, and counts nothing, when the month has none left. */
export async function consumeQuota(session: Session, now: Date): Promise<boolean> {
  const quota = await getCurrentQuota(session, now);
  if (countRemainingInvoices(quota) === 0) return false;
  await putQuota(session, { ...quota, used: quota.used + 1 });
  return true;
}

export async function addBonusRun(session: Session, now: Date): Promise<void> {
  const quota = await getCurrentQuota(session, now);
  await putQuota(session, { ...quota, bonus: quota.bonus + 1 });
}
