import type { RequestHandler } from 'express';

import { authRequestSchema, type AuthResponse } from '@/domain/sync/messages';

import { ApiError } from '../ApiError';
import { getAccountSession } from '../middleware/authorization';
import { isSubscriptionActive } from '../ReceiptVerifier';
import type { ServerContext } from '../ServerContext';
import { computeSha256 } from '../sha256';
import { parseRequest } from '../validation';

export function authenticateDevice(context: ServerContext): RequestHandler {
  const { store, receiptVerifier, tokens, getNow } = context;
  return async (request, response) => {
    const { installId, receipt } = parseRequest(authRequestSchema, request.body);
    const subscription = await receiptVerifier.verifyReceipt(receipt);
    if (!subscription) {
      throw new ApiError('invalidReceipt', 'receipt failed verification', { field: 'receipt' });
    }

    const now = getNow();
    // An installId has 122 random bits, so its hash needs no salt or key stretching.
    const installIdHash = computeSha256(installId);
    // An expired receipt creates nothing, but it lets the owner delete an existing account.
    const accountId = isSubscriptionActive(subscription, now)
      ? await store.findOrCreateAccountId(installIdHash, now)
      : await store.findAccountId(installIdHash);
    if (accountId === null) {
      throw new ApiError('subscriptionExpired', 'receipt has expired and installId has no account');
    }
    await store.recordRequest(accountId, now);

    const token = await tokens.signToken({ accountId, subscription }, now);
    response.json({ token, userUid: accountId } satisfies AuthResponse);
  };
}

export function deleteAccount({ store }: ServerContext): RequestHandler {
  return async (_request, response) => {
    await store.deleteAccount(getAccountSession(response).accountId);
    response.status(204).end();
  };
}
