import type { Entitlement } from '@/domain/entitlement';
import type { Product } from '@/domain/product';

export interface StoreEntitlement {
  entitlement: Entitlement;
  /** The latest receipt, even an expired one; null if Pro was never bought. */
  receipt: string | null;
}

export type BillingErrorCode = 'canceled' | 'offline' | 'unavailable' | 'failed';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`store request ended with code "${code}"`);
    this.code = code;
  }
}

/** The store's own billing. Every method rejects with a `BillingError`. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  /** Resolves with `isPro: false` while the payment is pending. */
  purchase(productId: string): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
