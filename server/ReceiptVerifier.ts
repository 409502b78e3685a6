import { ApiError } from './ApiError';

export interface Subscription {
  /** Null for a purchase that never expires. */
  expiresAt: Date | null;
}

export interface ReceiptVerifier {
  /** Returns the subscription that `receipt` proves, even an expired one, or null if it is invalid. */
  verifyReceipt(receipt: string): Promise<Subscription | null>;
}

/** Accepts no receipt. It is the production verifier until a billing vendor is chosen. */
export const unavailableReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt() {
    throw new ApiError('unavailable', 'this server has no receipt verifier');
  },
};

export function isSubscriptionActive({ expiresAt }: Subscription, now: Date): boolean {
  return expiresAt === null || now < expiresAt;
}
