import { randomUUID } from 'node:crypto';

import times from 'lodash/times';

import { NOW } from '@/test/support/builders';
import { createSyncDevice } from '@/test/support/syncDevice';
import { startTestServer } from '@/test/support/syncServer';

import {
  deleteAccountAndRejoin,
  expireToken,
  lapseOnServer,
  lapseSubscription,
  renewSubscription,
} from './accountSteps';
import { EditHistory } from './EditHistory';
import { syncUntilCrash, syncWithFaults } from './faultSteps';
import {
  findChangedRetries,
  findDivergence,
  findLostEdits,
  findUnexpectedVersions,
  listVersions,
} from './invariants';
import { createRandom } from './random';
import type { Simulation, SimulationEvent, Step } from './Simulation';
import { changeData, createRecord, editOnEveryDevice } from './userSteps';

const STEP_COUNT = 16;
const MAX_RECOVERY_ROUNDS = 5;
/** A step that takes no time produces equal timestamps. */
const STEP_DURATIONS_MS = [0, 1_000, 60_000];

const PRO_STEPS: [number, Step][] = [
  [11, changeData],
  [7, editOnEveryDevice],
  [16, syncWithFaults],
  [3, syncUntilCrash],
  [1, (simulation) => renewSubscription(simulation)],
  [1, lapseSubscription],
  [1, lapseOnServer],
  [1, expireToken],
  [1, deleteAccountAndRejoin],
];

const FREE_STEPS: [number, Step][] = [
  [4, changeData],
  [1, syncWithFaults],
  [1, deleteAccountAndRejoin],
  [4, (simulation) => renewSubscription(simulation)],
];

export interface SimulationResult {
  events: SimulationEvent[];
  /** Empty when every invariant holds. */
  violations: string[];
}

async function createSimulation(seed: number, installId: string): Promise<Simulation> {
  const clock = { nowMs: NOW.getTime(), serverOffsetMs: 0 };
  const server = await startTestServer({
    getNow: () => new Date(clock.nowMs + clock.serverOffsetMs),
  });
  const devices = await Promise.all(
    times(1 + (seed % 2), () =>
      createSyncDevice(server.url, { installId, getNow: () => new Date(clock.nowMs) }),
    ),
  );
  return {
    random: createRandom(seed),
    clock,
    server,
    devices,
    history: new EditHistory(),
    events: [],
  };
}

async function runStep(simulation: Simulation): Promise<void> {
  const { random, clock, devices } = simulation;
  clock.nowMs += random.drawItem(STEP_DURATIONS_MS);
  const device = random.drawItem(devices);
  const isPro = Number(device.billing.expiresAt) > clock.nowMs;
  await random.drawWeighted(isPro ? PRO_STEPS : FREE_STEPS)(simulation, device);
}

/** Each device saves a record on the free tier, and the first sync already meets faults. */
async function upgradeDevices(simulation: Simulation): Promise<void> {
  for (const device of simulation.devices) await createRecord(simulation, device);
  await renewSubscription(simulation);
  for (const device of simulation.devices) await syncWithFaults(simulation, device);
}

/** Ends after a round in which no device has anything to send. */
async function syncWithoutFaults(simulation: Simulation): Promise<void> {
  const { clock, server, devices } = simulation;
  const isLapsed = devices.some(({ billing }) => Number(billing.expiresAt) <= clock.nowMs);
  if (isLapsed) await renewSubscription(simulation);
  for (let round = 0; round < MAX_RECOVERY_ROUNDS; round += 1) {
    server.requests.length = 0;
    for (const device of devices) await device.engine.flush();
    if (round > 0 && server.requests.every((route) => route.startsWith('GET'))) return;
  }
}

/** Runs the real engine and SQLite against the real routes. The same `seed` gives the same run. */
export async function runSimulation(seed: number): Promise<SimulationResult> {
  const installId = randomUUID();
  const simulation = await createSimulation(seed, installId);
  const { server, devices, history, events } = simulation;
  try {
    await upgradeDevices(simulation);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await runStep(simulation);
    await syncWithoutFaults(simulation);

    const versions = listVersions((await server.listRecords(installId)) ?? []);
    for (const { isCopy } of versions) if (isCopy) events.push('conflictCopy');
    const violations = [
      ...findLostEdits(history, versions),
      ...findUnexpectedVersions(history, versions),
      ...findChangedRetries(simulation),
      ...(await Promise.all(devices.map((device) => findDivergence(simulation, device)))).flat(),
    ];
    return { events, violations: violations.map((violation) => `seed ${seed}: ${violation}`) };
  } finally {
    await Promise.all(devices.map(({ database }) => database.close()));
    await server.close();
  }
}
