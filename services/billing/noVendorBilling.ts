import { BillingError, type BillingService } from './BillingService';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** A build without store billing. It returns no entitlement, so it cannot grant Pro. */
export const noVendorBilling: BillingService = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
