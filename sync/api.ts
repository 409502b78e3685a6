// One function for each route of the sync server.
import type { AxiosResponse } from 'axios';
import { fromByteArray, toByteArray } from 'base64-js';

import { MAX_LOGO_BYTES } from '@/domain/limits';
import { countJsonBytes } from '@/domain/sync/batchSize';
import {
  type AuthRequest,
  type AuthResponse,
  authResponseSchema,
  logoResponseSchema,
  type PullResponse,
  pullResponseSchema,
  type PushResponse,
  pushResponseSchema,
} from '@/domain/sync/messages';
import type { Mutation } from '@/domain/sync/syncRecord';

import { type ApiRequest, parseResponse, sendRequest } from './sendRequest';
import type { SyncContext } from './SyncContext';

/** A page of 100 long documents. Allowing for the maximum would make a stalled pull wait 5 minutes. */
const PULL_PAGE_BYTES = 1_000_000;

export interface AccountApi {
  /** Returns null if the push is too large. */
  pushMutations(items: Mutation[], since: string | null): Promise<PushResponse | null>;
  pullRecords(since: string | null): Promise<PullResponse>;
  /** Returns the `logoRemoteKey`, or null if the server refuses the file. */
  uploadLogo(logoBase64: string): Promise<string | null>;
  /** Returns the logo as Base64, or null if the server has none. */
  downloadLogo(): Promise<string | null>;
  deleteAccount(): Promise<void>;
}

export async function requestToken(context: SyncContext, data: AuthRequest): Promise<AuthResponse> {
  const request = { method: 'POST', url: '/auth/device', data, expectedStatuses: [200] };
  return parseResponse(authResponseSchema, await sendRequest(context, request));
}

export function createAccountApi(context: SyncContext, token: string): AccountApi {
  function sendWithToken(request: ApiRequest): Promise<AxiosResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    return sendRequest(context, { ...request, headers });
  }

  return {
    async pushMutations(items, since) {
      const response = await sendWithToken({
        method: 'POST',
        url: '/sync/push',
        data: { since, items },
        transferBytes: countJsonBytes(items),
        expectedStatuses: [200, 409, 413, 422],
      });
      return response.status === 413 ? null : parseResponse(pushResponseSchema, response);
    },

    async pullRecords(since) {
      const response = await sendWithToken({
        url: '/sync/pull',
        params: { since },
        transferBytes: PULL_PAGE_BYTES,
        expectedStatuses: [200],
      });
      return parseResponse(pullResponseSchema, response);
    },

    async uploadLogo(logoBase64) {
      const content = toByteArray(logoBase64);
      const response = await sendWithToken({
        method: 'PUT',
        url: '/media/logo',
        headers: { 'Content-Type': 'application/octet-stream' },
        data: content.buffer,
        transferBytes: content.length,
        expectedStatuses: [200, 413, 415],
      });
      if (response.status !== 200) return null;
      return parseResponse(logoResponseSchema, response).logoRemoteKey;
    },

    async downloadLogo() {
      const response = await sendWithToken({
        url: '/media/logo',
        responseType: 'arraybuffer',
        transferBytes: MAX_LOGO_BYTES,
        expectedStatuses: [200, 404],
      });
      return response.status === 200 ? fromByteArray(new Uint8Array(response.data)) : null;
    },

    async deleteAccount() {
      await sendWithToken({ method: 'DELETE', url: '/account', expectedStatuses: [204] });
    },
  };
}
