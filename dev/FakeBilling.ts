import { addMonths } from 'date-fns/addMonths';

import type { Product } from '@/domain/product';
import {
  BillingError,
  type BillingErrorCode,
  type BillingService,
  type StoreEntitlement,
} from '@/services/billing/BillingService';

/** A fake receipt is this prefix followed by the subscription's ISO expiry time. */
export const FAKE_RECEIPT_PREFIX = 'fake-receipt:';

export const FAKE_PRODUCT: Product = { id: 'pro_monthly', displayPrice: '$9.99', period: 'month' };

export type BillingOutcome = 'succeeded' | BillingErrorCode;

/** A store with one product, which keeps its subscription in memory. */
export class FakeBilling implements BillingService {
  /** `canceled` affects only `purchase`; the other errors affect every request. */
  outcome: BillingOutcome = 'succeeded';
  private expiresAt: Date | null = null;

  /** Starts or renews the subscription outside the app. */
  activateSubscription(expiresAt = addMonths(new Date(), 1)): void {
    this.expiresAt = expiresAt;
  }

  expireSubscription(): void {
    this.expiresAt = new Date();
  }

  async getProducts(): Promise<Product[]> {
    this.throwRequestError();
    return [FAKE_PRODUCT];
  }

  async purchase(): Promise<StoreEntitlement> {
    if (this.outcome !== 'succeeded') throw new BillingError(this.outcome);
    this.activateSubscription();
    return this.getEntitlement();
  }

  restore(): Promise<StoreEntitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    this.throwRequestError();
    const now = new Date();
    const { expiresAt } = this;
    return {
      entitlement: {
        isPro: expiresAt !== null && expiresAt > now,
        productId: expiresAt && FAKE_PRODUCT.id,
        expiresAt: expiresAt && expiresAt.toISOString(),
        lastCheckedAt: now.toISOString(),
      },
      receipt: expiresAt && FAKE_RECEIPT_PREFIX + expiresAt.toISOString(),
    };
  }

  private throwRequestError(): void {
    if (this.outcome !== 'succeeded' && this.outcome !== 'canceled') {
      throw new BillingError(this.outcome);
    }
  }
}
