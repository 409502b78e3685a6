import type { StoreFailure } from '@/domain/plan';
import { BillingError } from '@/services/billing/BillingService';

/** Returns null if there is no `error`, or if the user canceled the request. */
export function getStoreFailure(error: Error | null): StoreFailure | null {
  if (error === null) return null;
  if (!(error instanceof BillingError)) return 'failed';
  return error.code === 'canceled' ? null : error.code;
}
