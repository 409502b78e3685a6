import { setImmediate as flushPromises } from 'node:timers/promises';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwakeService } from '@/services/keepAwake/createKeepAwakeService';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn((tag) => Promise.resolve().then(() => mockActiveTags.add(tag))),
  deactivateKeepAwake: jest.fn(async (tag) => mockActiveTags.delete(tag)),
}));

const keepAwake = createKeepAwakeService();

async function isScreenKeptOn() {
  await flushPromises();
  return mockActiveTags.size > 0;
}

beforeEach(() => mockActiveTags.clear());

it('keeps the screen on while a lock is held', async () => {
  keepAwake.acquireWakeLock();
  expect(await isScreenKeptOn()).toBe(true);
});

it('releases a lock whose activation is still pending', async () => {
  const releaseLock = keepAwake.acquireWakeLock();
  releaseLock();
  expect(await isScreenKeptOn()).toBe(false);
});

it('keeps one lock when another is released', async () => {
  const releaseLock = keepAwake.acquireWakeLock();
  keepAwake.acquireWakeLock();
  releaseLock();
  expect(await isScreenKeptOn()).toBe(true);
});

it('acquires a lock after both native calls have rejected', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('no activity'));
  jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error('no activity'));
  const releaseLock = keepAwake.acquireWakeLock();
  releaseLock();
  keepAwake.acquireWakeLock();
  expect(await isScreenKeptOn()).toBe(true);
});
