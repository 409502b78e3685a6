export const FREE_INVOICES_PER_MONTH = 3;

export interface QuotaCounter {
  monthKey: string;
  used: number;
  bonus: number;
}

export function countRemainingInvoices({ used, bonus }: QuotaCounter): number {
  return Math.max(0, FREE_INVOICES_PER_MONTH + bonus - used);
}

/** Returns, for example, `2 of 3 left this month, +1 bonus`. Bonus runs are used last. */
export function formatQuota(quota: QuotaCounter): string {
  const freeCount = Math.max(0, FREE_INVOICES_PER_MONTH - quota.used);
  const bonusCount = countRemainingInvoices(quota) - freeCount;
  const freeText = `${freeCount} of ${FREE_INVOICES_PER_MONTH} left this month`;
  return bonusCount > 0 ? `${freeText}, +${bonusCount} bonus` : freeText;
}
