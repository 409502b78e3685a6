import { act, render, screen, waitFor } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { type Runtime, startRuntime, stopRuntime } from '@/context/runtime';
import type { Database } from '@/db/database';
import { cacheEntitlement } from '@/db/entitlement';

import { createTestServices, type TestServices } from './testServices';

interface RenderOptions {
  /** Pass the services of an earlier launch to start the same phone again. */
  services?: TestServices;
  isPro?: boolean;
  /** Writes the data that an earlier launch would have left. */
  seed?: (database: Database) => Promise<unknown>;
  /** Opened above Home. */
  route?: Href;
}

export interface RenderedApp {
  services: TestServices;
  runtime: Runtime;
  database: Database;
}

/** Returns the runtime of the latest launch or restart. */
export function getCurrentRuntime(): Promise<Runtime> {
  return jest.mocked(startRuntime).mock.results.at(-1)?.value;
}

async function seedDevice(services: TestServices, { isPro, seed }: RenderOptions): Promise<void> {
  const runtime = await startRuntime({ ...services, apiBaseUrl: null });
  if (isPro) {
    services.billing.activateSubscription();
    const { entitlement } = await services.billing.getEntitlement();
    await runtime.database.write((session) => cacheEntitlement(session, entitlement));
  }
  await seed?.(runtime.database);
  await stopRuntime(runtime);
}

export async function navigateTo(route: Href): Promise<void> {
  await act(async () => router.navigate(route));
}

/** Launches the whole app, with the real router and real SQLite. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { services = createTestServices(), route } = options;
  if (options.isPro || options.seed) await seedDevice(services, options);

  render(<AppRoot services={services} />);
  await waitFor(() => screen.getByRole('tab', { name: 'Home' }));
  if (route) await navigateTo(route);

  const runtime = await getCurrentRuntime();
  return { services, runtime, database: runtime.database };
}

/** Closes the app and launches it again on the same phone. */
export async function relaunchApp({ services }: RenderedApp): Promise<RenderedApp> {
  await screen.unmountAsync();
  return renderApp({ services });
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(
      ([event], index) => event === 'change' && !results[index]?.value.remove.mock.calls.length,
    )
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}
