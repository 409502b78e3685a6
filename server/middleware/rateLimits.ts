import type { RequestHandler } from 'express';
import { type Options, rateLimit } from 'express-rate-limit';

import { createLimitError } from '../ApiError';
import { getAccountSession } from './authorization';

function createOptions(limitName: string, requestsPerMinute: number): Partial<Options> {
  return {
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(createLimitError('rateLimited', limitName, requestsPerMinute)),
  };
}

export function limitRequestsByAddress(requestsPerMinute: number): RequestHandler {
  return rateLimit(createOptions('authRequestsPerMinute', requestsPerMinute));
}

export function limitRequestsByAccount(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    ...createOptions('accountRequestsPerMinute', requestsPerMinute),
    keyGenerator: (_request, response) => getAccountSession(response).accountId,
  });
}
