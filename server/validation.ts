import { z } from 'zod';

import { ApiError } from './ApiError';

/** Returns the first issue, with a path such as `payload.lines[2].quantity`. */
export function getFieldIssue(
  error: z.ZodError,
  pathPrefix: PropertyKey[] = [],
): { field: string; message: string } {
  const { path = [], message = error.message } = error.issues[0] ?? {};
  return { field: z.core.toDotPath([...pathPrefix, ...path]) || 'body', message };
}

export function parseRequest<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { field, message } = getFieldIssue(result.error);
  throw new ApiError('invalidRequest', `${field}: ${message}`, { field });
}
