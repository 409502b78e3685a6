// A client for the server's HTTP API that does not use the sync engine.
import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import { FAKE_RECEIPT_PREFIX } from '@/dev/FakeBilling';
import { type BusinessProfile, createDefaultProfile } from '@/domain/businessProfile';
import type { Client } from '@/domain/client';
import { encodeDocument, encodeProfile, encodeRecord } from '@/domain/sync/recordConversion';
import type { Mutation, SyncRecord } from '@/domain/sync/syncRecord';

import { buildClient, buildDocument, NOW } from './builders';

export function buildReceipt(expiresAt: Date): string {
  return FAKE_RECEIPT_PREFIX + expiresAt.toISOString();
}

export const ACTIVE_RECEIPT = buildReceipt(new Date('2099-01-01'));
export const EXPIRED_RECEIPT = buildReceipt(new Date('2020-01-01'));

export function buildMutation(record: SyncRecord): Mutation {
  return { ...record, mutationId: randomUUID() };
}

export function buildClientMutation(overrides: Partial<Client> = {}): Mutation {
  return buildMutation(encodeRecord('client', buildClient(overrides)));
}

export function buildDocumentMutation(overrides?: Parameters<typeof buildDocument>[0]): Mutation {
  return buildMutation(encodeDocument(buildDocument(overrides)));
}

export function buildProfileMutation(overrides: Partial<BusinessProfile> = {}): Mutation {
  return buildMutation(encodeProfile({ ...createDefaultProfile('USD', NOW), ...overrides }));
}

/** Returns the record that the server holds after it accepts `mutation`. */
export function getStoredRecord({ mutationId, ...record }: Mutation): SyncRecord {
  return { ...record, rev: record.rev + 1 };
}

export function createHttpClient(baseURL: string, token?: string): AxiosInstance {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  return axios.create({ baseURL, headers, validateStatus: null, maxRedirects: 0 });
}

export function createAccountClient(baseUrl: string, token: string) {
  const http = createHttpClient(baseUrl, token);
  const pullPage = (since?: string) => http.get('/sync/pull', { params: { since } });
  return {
    http,
    token,
    pullPage,
    pushItems: (items: unknown[], since?: string) => http.post('/sync/push', { items, since }),
    pullRecords: async (): Promise<SyncRecord[]> => (await pullPage()).data.records,
  };
}

export async function signInDevice(
  baseUrl: string,
  { installId = randomUUID() as string, receipt = ACTIVE_RECEIPT } = {},
) {
  const response = await createHttpClient(baseUrl).post('/auth/device', { installId, receipt });
  if (response.status !== 200) throw new Error(`/auth/device returned ${response.status}`);
  const { token, userUid } = response.data;
  return { ...createAccountClient(baseUrl, token), installId, userUid };
}

export type AccountClient = Awaited<ReturnType<typeof signInDevice>>;
