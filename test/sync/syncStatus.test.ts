import { addSeconds } from 'date-fns/addSeconds';

import { getSyncStatus } from '@/domain/sync/syncStatus';
import { formatSyncStatus } from '@/domain/sync/syncStatusText';
import { formatLastSyncTime, formatRetryTime } from '@/domain/sync/syncTimeText';
import { NOW } from '@/test/support/builders';

const SYNCED_STATE = {
  plan: 'pro',
  isServerConfigured: true,
  isRunning: false,
  isEnabled: true,
  hasServerCopy: true,
  lastSyncedAt: NOW.toISOString(),
  lastError: null,
  pendingCount: 0,
  rejectedCount: 0,
};

test.each([
  [{}, 'Everything is synced'],
  [{ plan: 'free', hasServerCopy: false }, 'Comes with Pro'],
  [{ plan: 'free', hasServerCopy: true }, 'Paused because Pro ended'],
  [{ plan: 'lapsed', pendingCount: 2 }, 'Paused because Pro ended'],
  [{ plan: 'lapsed', isEnabled: false, hasServerCopy: false }, 'Sync is off'],
  [{ isServerConfigured: false }, 'Not available in this version'],
  [{ lastError: 'lapsed' }, 'Paused because Pro ended'],
  [{ lastError: 'unauthorized', isRunning: true }, 'Checking your Pro plan'],
  [{ lastSyncedAt: null }, 'Syncing…'],
  [{ pendingCount: 1_200 }, 'Syncing 1,200 changes…'],
  [{ lastError: 'offline', isRunning: true }, 'Syncing…'],
  [{ lastError: 'offline' }, 'Waiting for a connection'],
  [{ lastError: 'offline', pendingCount: 3, rejectedCount: 1 }, '3 changes waiting to sync'],
  [{ lastError: 'failed' }, 'Couldn’t sync right now'],
  [{ rejectedCount: 1 }, '1 item couldn’t sync'],
])('%j reads "%s"', (changes, expectedText) => {
  const state = { ...SYNCED_STATE, ...changes };

  expect(formatSyncStatus({ ...state, status: getSyncStatus(state, state) })).toBe(expectedText);
});

test.each([
  [-59, 'Just now'],
  [3_600, 'Just now'],
  [-300, '5 minutes ago'],
])('a sync at an offset of %i s reads "%s"', (offsetSeconds, expectedText) => {
  expect(formatLastSyncTime(addSeconds(NOW, offsetSeconds).toISOString(), NOW)).toBe(expectedText);
});

test.each([
  [-600, 'In a moment'],
  [30, 'In a moment'],
  [600, 'In 10 minutes'],
])('a retry at an offset of %i s reads "%s"', (offsetSeconds, expectedText) => {
  expect(formatRetryTime(addSeconds(NOW, offsetSeconds).toISOString(), NOW)).toBe(expectedText);
});
