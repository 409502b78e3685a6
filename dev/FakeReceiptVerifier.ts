import { timestampSchema } from '@/domain/fieldSchemas';
import type { ReceiptVerifier, Subscription } from '@/server/ReceiptVerifier';

import { FAKE_RECEIPT_PREFIX } from './FakeBilling';

/** Accepts the receipts of `FakeBilling`, which anyone can forge. */
export class FakeReceiptVerifier implements ReceiptVerifier {
  async verifyReceipt(receipt: string): Promise<Subscription | null> {
    if (!receipt.startsWith(FAKE_RECEIPT_PREFIX)) return null;
    const expiresAt = timestampSchema.safeParse(receipt.slice(FAKE_RECEIPT_PREFIX.length)).data;
    return expiresAt ? { expiresAt: new Date(expiresAt) } : null;
  }
}
