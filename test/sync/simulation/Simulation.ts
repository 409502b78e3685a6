import type { SyncDevice } from '@/test/support/syncDevice';
import type { TestServer } from '@/test/support/syncServer';

import type { EditHistory } from './EditHistory';
import type { Random } from './random';

export const SIMULATION_EVENTS = [
  'edit',
  'droppedRequest',
  'lostResponse',
  'serverError',
  'editDuringRequest',
  'restartDuringRequest',
  'crash',
  'renewal',
  'lapse',
  'serverSideLapse',
  'tokenExpiry',
  'accountDeletion',
  'conflictCopy',
] as const;
export type SimulationEvent = (typeof SIMULATION_EVENTS)[number];

export interface Simulation {
  random: Random;
  clock: { nowMs: number; serverOffsetMs: number };
  server: TestServer;
  /** One device, or two that share an account. */
  devices: SyncDevice[];
  history: EditHistory;
  events: SimulationEvent[];
}

export type Step = (simulation: Simulation, device: SyncDevice) => Promise<void>;
