const STATUS_BY_CODE = {
  invalidRequest: 400,
  invalidReceipt: 401,
  invalidToken: 401,
  subscriptionExpired: 403,
  notFound: 404,
  tooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internalError: 500,
  unavailable: 503,
} as const;

type ApiErrorCode = keyof typeof STATUS_BY_CODE;

interface ApiErrorOptions extends ErrorOptions {
  field?: string;
  limit?: { name: string; max: number };
}

/** An error that the client sees. Only `cause` is left out of the response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly responseBody: object;

  constructor(code: ApiErrorCode, message: string, { cause, ...details }: ApiErrorOptions = {}) {
    super(message, { cause });
    this.status = STATUS_BY_CODE[code];
    this.responseBody = { error: { code, message, ...details } };
  }
}

export function createLimitError(
  code: 'tooLarge' | 'rateLimited',
  name: string,
  max: number,
): ApiError {
  return new ApiError(code, `${name} must be at most ${max}`, { limit: { name, max } });
}

export function createDeletedAccountError(): ApiError {
  return new ApiError('invalidToken', 'the account of this token no longer exists');
}
