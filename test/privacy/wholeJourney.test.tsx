import { Socket } from 'node:net';

import { act, screen } from '@testing-library/react-native';

import { StorageCard } from '@/components/privacy/StorageCard';
import { navigateTo, relaunchApp, renderApp } from '@/test/support/renderApp';
import { startTestServer } from '@/test/support/syncServer';
import { createTestServices } from '@/test/support/testServices';

import { findFilesContaining } from './support/deviceFiles';
import { completeFreeUserJourney, MARKER_PREFIX } from './support/freeUserJourney';
import { readUserData } from './support/installation';
import {
  confirmDeletion,
  mockDefaultErrorHandler,
  throwUncaughtError,
  toggleSwitch,
  waitForDeletion,
} from './support/privacyActions';

jest.mock('@/components/privacy/StorageCard', () => ({ StorageCard: jest.fn() }));

async function throwRenderError(error: Error) {
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(StorageCard).mockImplementation(() => {
    throw error;
  });
  await navigateTo('/privacy/stored');
  await screen.findByRole('heading', { name: 'Something went wrong' });
  consoleSpy.mockRestore();
}

describe('a free user’s whole journey', () => {
  it('makes no network request, in a build that has a server and both vendors', async () => {
    const server = await startTestServer();
    const services = { ...createTestServices(), apiBaseUrl: server.url };
    const connectSpy = jest.spyOn(Socket.prototype, 'connect');
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    try {
      const app = await renderApp({ services });
      await completeFreeUserJourney(app);
      await act(async () => services.network.emitReconnect());
      await relaunchApp(app);
      await navigateTo('/privacy');
      await confirmDeletion();
      await waitForDeletion();
    } finally {
      await server.close();
    }

    expect(connectSpy).not.toHaveBeenCalled();
    expect(fetchSpy).not.toHaveBeenCalled();
    expect(server.requests).toEqual([]);
    expect(services.ads.requests).toEqual([]);
    expect(services.speech.startedModes).toEqual(['onDevice']);
  });

  it('leaves no marker in a crash report, from the error boundary or the global handler', async () => {
    mockDefaultErrorHandler();
    const app = await renderApp();
    await completeFreeUserJourney(app);
    await navigateTo('/privacy');
    await toggleSwitch('Crash reports');
    const userData = await readUserData({ ...app.services, database: app.database });
    const error = new Error(JSON.stringify(userData, null, 2), { cause: userData });
    error.name = userData.profile.name;

    await throwUncaughtError(error);
    await throwRenderError(error);

    const { queuedReports } = app.services.crashReporter;
    expect(error.stack).toContain(MARKER_PREFIX);
    expect(queuedReports).toMatchObject([
      { routePattern: '/privacy' },
      { routePattern: '/privacy/stored' },
    ]);
    expect(JSON.stringify(queuedReports).toLowerCase()).not.toContain(MARKER_PREFIX);
  });

  it('leaves no marker in any byte of any file after deletion', async () => {
    const app = await renderApp();
    const markers = await completeFreeUserJourney(app);
    await navigateTo('/privacy');
    const storedMarkers = markers.filter(
      (marker) => findFilesContaining(app.services, marker).length > 0,
    );
    expect(storedMarkers).toEqual(markers);

    await confirmDeletion();
    await waitForDeletion();

    expect(findFilesContaining(app.services, MARKER_PREFIX)).toEqual([]);
  });
});
