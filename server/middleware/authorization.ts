import type { RequestHandler, Response } from 'express';

import { ApiError, createDeletedAccountError } from '../ApiError';
import { isSubscriptionActive } from '../ReceiptVerifier';
import type { ServerContext } from '../ServerContext';
import type { AccountSession } from '../sessionTokens';

/** Valid in any handler that follows `requireAccount`. */
export function getAccountSession(response: Response): AccountSession {
  return response.locals.session;
}

export function requireAccount({ store, tokens, getNow }: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    const session = token ? await tokens.verifyToken(token, getNow()) : null;
    if (!session) {
      throw new ApiError('invalidToken', 'Authorization must hold a valid, unexpired bearer token');
    }
    if (!(await store.recordRequest(session.accountId, getNow()))) {
      throw createDeletedAccountError();
    }
    response.locals.session = session;
    next();
  };
}

export function requireActiveSubscription({ getNow }: ServerContext): RequestHandler {
  return (_request, response, next) => {
    if (!isSubscriptionActive(getAccountSession(response).subscription, getNow())) {
      throw new ApiError('subscriptionExpired', 'the subscription of this token has expired');
    }
    next();
  };
}
