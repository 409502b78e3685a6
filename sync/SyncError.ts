import type { SyncErrorCode } from '@/domain/sync/syncStatus';
import { BillingError } from '@/services/billing/BillingService';

import type { SyncContext } from './SyncContext';

export class SyncError extends Error {
  override readonly name = 'SyncError';
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: SyncErrorCode): boolean {
  return error instanceof SyncError && error.code === code;
}

/** Also reports `error` if it is unexpected. */
export function classifyError(context: SyncContext, error: unknown): SyncErrorCode {
  if (error instanceof SyncError) return error.code;
  if (error instanceof BillingError) return error.code === 'offline' ? 'offline' : 'failed';
  context.reportError(error);
  return 'failed';
}
