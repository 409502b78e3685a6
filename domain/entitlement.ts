/** The store's last answer about Pro. */
export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}

/** A cached entitlement holds until `expiresAt`. Null means that the store has never answered. */
export function isProActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  return entitlement.expiresAt === null || now < new Date(entitlement.expiresAt);
}
