import { milliseconds } from 'date-fns/milliseconds';

import { updateSyncState } from '@/db/syncState';

import type { Simulation, Step } from './Simulation';

const SUBSCRIPTION_MS = milliseconds({ days: 20 });
const BEYOND_TOKEN_LIFETIME_MS = milliseconds({ days: 31 });

export async function renewSubscription(
  { clock, devices, events }: Simulation,
  durationMs = SUBSCRIPTION_MS,
): Promise<void> {
  clock.nowMs += 1;
  for (const device of devices) await device.setSubscription(new Date(clock.nowMs + durationMs));
  events.push('renewal');
}

export const lapseSubscription: Step = async ({ clock, events }, { billing }) => {
  clock.nowMs = Math.max(clock.nowMs, Number(billing.expiresAt));
  events.push('lapse');
};

/** The subscription has ended by the server's clock but not by the phone's, so the answer is 403. */
export const lapseOnServer: Step = async ({ clock, events }, device) => {
  clock.serverOffsetMs = Math.max(0, Number(device.billing.expiresAt) - clock.nowMs);
  await device.engine.flush();
  clock.nowMs += clock.serverOffsetMs;
  clock.serverOffsetMs = 0;
  if ((await device.getProgress()).lastError === 'lapsed') events.push('serverSideLapse');
};

export const expireToken: Step = async (simulation, device) => {
  await renewSubscription(simulation, BEYOND_TOKEN_LIFETIME_MS + SUBSCRIPTION_MS);
  await device.engine.flush();
  simulation.clock.nowMs += BEYOND_TOKEN_LIFETIME_MS;
  simulation.events.push('tokenExpiry');
};

/** Skipped with two devices, whose versions have no common rev in a new account. */
export const deleteAccountAndRejoin: Step = async ({ random, server, devices, events }, device) => {
  if (devices.length > 1) return;
  server.setInterceptor(() => random.drawItem([undefined, 'loseResponse'] as const));
  await device.engine.deleteSyncedCopy();
  server.setInterceptor(null);
  await device.runMutation(updateSyncState, { syncEnabled: true });
  events.push('accountDeletion');
};
