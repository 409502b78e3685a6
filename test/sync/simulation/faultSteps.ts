import mapValues from 'lodash/mapValues';

import { createSyncEngine } from '@/sync/createSyncEngine';
import type { Interceptor } from '@/test/support/syncServer';

import type { SimulationEvent, Step } from './Simulation';
import { changeData } from './userSteps';

export const syncWithFaults: Step = async (simulation, device) => {
  const { random, server, events } = simulation;
  const interceptors = {
    droppedRequest: () => 'dropRequest',
    lostResponse: () => 'loseResponse',
    serverError: () => ({ status: 503 }),
    editDuringRequest: async () => {
      await changeData(simulation, device);
      return random.drawItem([undefined, 'loseResponse'] as const);
    },
    restartDuringRequest: () => {
      void device.engine.stop();
      device.engine = createSyncEngine(device);
      return 'dropRequest';
    },
  } satisfies Partial<Record<SimulationEvent, Interceptor>>;

  server.setInterceptor(() => {
    const event = random.drawWeighted<keyof typeof interceptors | null>([
      [16, null],
      [1, 'droppedRequest'],
      [3, 'lostResponse'],
      [1, 'serverError'],
      [3, 'editDuringRequest'],
      [1, 'restartDuringRequest'],
    ]);
    if (event === null) return;
    events.push(event);
    return interceptors[event]();
  });
  await device.engine.flush();
  server.setInterceptor(null);
};

/** Kills the app partway through a run: from a random call on, no storage is read or written. */
export const syncUntilCrash: Step = async ({ random, events }, device) => {
  const crash = new Error('process was killed');
  let remainingCallCount = random.drawInteger(24);

  function guardCalls<Service extends object>(service: Service): Service {
    return mapValues(
      service,
      (method: (...parameters: unknown[]) => unknown) =>
        async (...parameters: unknown[]) => {
          remainingCallCount -= 1;
          if (remainingCallCount < 0) throw crash;
          return method(...parameters);
        },
    ) as Service;
  }

  await createSyncEngine({
    ...device,
    database: guardCalls(device.database),
    credentials: guardCalls(device.credentials),
    files: guardCalls(device.files),
    reportError(error) {
      if (error !== crash) device.reportError(error);
    },
  }).flush();
  if (remainingCallCount < 0) events.push('crash');
};
