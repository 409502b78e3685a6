import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';

import { ApiError, createLimitError } from '../ApiError';

/** The shape of the errors with which Express's body parsers reject a request. */
const bodyErrorSchema = z.object({ status: z.int().min(400).max(499), limit: z.int().optional() });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const bodyError = bodyErrorSchema.safeParse(error).data;
  if (!bodyError) return new ApiError('internalError', 'unexpected error', { cause: error });
  if (bodyError.limit) return createLimitError('tooLarge', 'bodyBytes', bodyError.limit);
  return new ApiError('invalidRequest', 'body: malformed content or encoding', { field: 'body' });
}

/** Express recognizes an error handler by its four parameters. */
export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const apiError = convertToApiError(error);
  // The request logger writes `response.err`.
  if (apiError.status >= 500) response.err = apiError;
  response.status(apiError.status).json(apiError.responseBody);
}
