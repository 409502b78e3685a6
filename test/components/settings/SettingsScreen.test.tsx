import { act, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { cacheEntitlement } from '@/db/entitlement';
import { buildProEntitlement } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderApp, setAppState } from '@/test/support/renderApp';
import { createTestServices } from '@/test/support/testServices';

function renderOfflineWithPro(expiresAt: Date) {
  const services = createTestServices();
  services.billing.outcome = 'offline';
  const entitlement = buildProEntitlement({ expiresAt: expiresAt.toISOString() });
  return renderApp({
    services,
    route: '/settings',
    seed: (database) => database.write((session) => cacheEntitlement(session, entitlement)),
  });
}

test('shows the app version', async () => {
  await renderApp({ route: '/settings' });

  expect(await screen.findByText('Saybill 1.0.0')).toBeVisible();
});

test.each([
  ['succeeded', 'No active purchase found'],
  ['offline', 'You’re offline'],
  ['failed', 'Could not restore your purchase'],
] as const)(
  'a restore with no purchase and the result "%s" says "%s"',
  async (outcome, expectedTitle) => {
    const { services } = await renderApp({ route: '/settings' });
    services.billing.outcome = outcome;

    await pressButton(/Restore purchase/);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

describe('entitlement check', () => {
  test('finds a subscription at launch', async () => {
    const services = createTestServices();
    services.billing.activateSubscription(new Date(2099, 3, 10, 12));

    await renderApp({ services, route: '/settings' });

    expect(await screen.findByText('Paid through Apr 10, 2099')).toBeVisible();
  });

  test('does not block the launch', async () => {
    const services = createTestServices();
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValue(new Promise(() => {}));

    await renderApp({ services, route: '/settings' });

    expect(await screen.findByText('Upgrade to Pro')).toBeVisible();
  });

  test('finds a lapse on foreground', async () => {
    const { services } = await renderApp({ isPro: true, route: '/settings' });

    services.billing.expireSubscription();
    await setAppState('active');

    expect(await screen.findByText('Renew Pro')).toBeVisible();
  });

  test('keeps Pro offline before expiresAt', async () => {
    await renderOfflineWithPro(new Date(2099, 3, 10));

    await setAppState('active');

    expect(await screen.findByText('Saybill Pro')).toBeVisible();
  });

  test('ends Pro offline when expiresAt passes under an open app', async () => {
    const expiresAt = new Date(2099, 3, 10);
    await renderOfflineWithPro(expiresAt);
    await screen.findByText('Saybill Pro');

    jest.useFakeTimers({ now: expiresAt });
    try {
      await setAppState('active');

      expect(screen.getByText('Renew Pro')).toBeVisible();
    } finally {
      jest.useRealTimers();
    }
  });

  test('finds a renewal when the phone reconnects', async () => {
    const { services } = await renderOfflineWithPro(subMinutes(new Date(), 1));
    await screen.findByText('Renew Pro');

    services.billing.outcome = 'succeeded';
    services.billing.activateSubscription();
    await act(async () => services.network.emitReconnect());

    expect(await screen.findByText('Saybill Pro')).toBeVisible();
  });
});
