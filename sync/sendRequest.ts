import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import type { SyncErrorCode } from '@/domain/sync/syncStatus';

import type { SyncContext } from './SyncContext';
import { SyncError } from './SyncError';

const BASE_TIMEOUT_MS = 30_000;
/** 160 kbit/s. The timeout covers the whole transfer, so it grows with the size. */
const MIN_TRANSFER_BYTES_PER_MS = 20;

const ERROR_CODE_BY_STATUS: Record<number, SyncErrorCode> = { 401: 'unauthorized', 403: 'lapsed' };

export interface ApiRequest extends AxiosRequestConfig {
  expectedStatuses: readonly number[];
  /** The approximate size of the request or response body. */
  transferBytes?: number;
}

function getErrorCode({ status, headers }: AxiosResponse): SyncErrorCode {
  // A proxy or a Wi-Fi sign-in page answers in HTML, and its 403 says nothing about Pro.
  const isFromApi = String(headers['content-type']).startsWith('application/json');
  return (isFromApi && ERROR_CODE_BY_STATUS[status]) || 'failed';
}

/** Rejects with a `SyncError` unless a response arrives with one of `expectedStatuses`. */
export async function sendRequest(
  context: SyncContext,
  { expectedStatuses, transferBytes = 0, ...config }: ApiRequest,
): Promise<AxiosResponse> {
  if (context.apiBaseUrl === null) throw new SyncError('failed', 'apiBaseUrl is not configured');
  const response = await axios
    .request({
      ...config,
      baseURL: context.apiBaseUrl,
      signal: context.signal,
      timeout: BASE_TIMEOUT_MS + Math.ceil(transferBytes / MIN_TRANSFER_BYTES_PER_MS),
      validateStatus: null,
    })
    .catch((error: Error) => {
      throw new SyncError('offline', `${config.url} got no response: ${error.message}`);
    });
  context.lastContactAt = context.getNow().toISOString();
  if (expectedStatuses.includes(response.status)) return response;
  throw new SyncError(getErrorCode(response), `${config.url} returned ${response.status}`);
}

export function parseResponse<Body>(schema: z.ZodType<Body>, response: AxiosResponse): Body {
  const result = schema.safeParse(response.data);
  if (result.success) return result.data;
  throw new SyncError('failed', `${response.config.url} returned a malformed body`);
}
