import range from 'lodash/range';

import { runSimulation } from './simulation/runSimulation';
import { SIMULATION_EVENTS } from './simulation/Simulation';

const RUN_COUNT = 200;

test.each(range(RUN_COUNT))('seed %i keeps every invariant', async (seed) => {
  expect((await runSimulation(seed)).violations).toEqual([]);
});

test('a seed always produces the same run', async () => {
  expect(await runSimulation(7)).toEqual(await runSimulation(7));
});

test('the runs include every kind of event', async () => {
  const missingEvents = new Set(SIMULATION_EVENTS);

  for (let seed = 0; seed < RUN_COUNT && missingEvents.size > 0; seed += 1) {
    for (const event of (await runSimulation(seed)).events) missingEvents.delete(event);
  }

  expect([...missingEvents]).toEqual([]);
});
