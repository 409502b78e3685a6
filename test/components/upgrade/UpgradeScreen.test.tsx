import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCachedEntitlement } from '@/db/entitlement';
import { type BillingOutcome, FAKE_PRODUCT } from '@/dev/FakeBilling';
import { BillingError, type StoreEntitlement } from '@/services/billing/BillingService';
import { createDeferred } from '@/test/support/deferred';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { createTestServices } from '@/test/support/testServices';

import { AD_LABEL, waitUntilClosed } from './upgradeQueries';

const PURCHASE_LABEL = 'Get Pro for $9.99 a month';

function renderWithBillingOutcome(outcome: BillingOutcome) {
  const services = createTestServices();
  services.billing.outcome = outcome;
  return renderApp({ services, route: '/upgrade' });
}

describe('offer', () => {
  test('states the renewal terms and the limit of sync before purchase', async () => {
    await renderApp({ route: '/upgrade' });

    expect(await screen.findByText(/Renews monthly until you cancel in the store/)).toBeVisible();
    expect(
      screen.getByText(/doesn’t bring documents back after a reinstall or on a new phone/),
    ).toBeVisible();
  });

  test('links to the privacy notice', async () => {
    await renderApp({ route: '/upgrade' });

    await pressButton('Privacy notice');

    expect(await screen.findByRole('heading', { name: 'Privacy notice' })).toBeVisible();
  });

  test('cannot be bought until the price has loaded', async () => {
    const services = createTestServices();
    jest.spyOn(services.billing, 'getProducts').mockReturnValue(new Promise(() => {}));

    await renderApp({ services, route: '/upgrade' });

    expect(await screen.findByRole('button', { name: 'Getting the price…' })).toBeDisabled();
  });

  test.each([
    ['offline', 'You’re offline'],
    ['unavailable', 'The store isn’t available'],
    ['failed', 'Could not get the price'],
  ] as const)(
    'is replaced by a notice when the store result is "%s"',
    async (outcome, expectedTitle) => {
      await renderWithBillingOutcome(outcome);

      expect(await screen.findByText(expectedTitle)).toBeVisible();
      expect(screen.queryByRole('button', { name: /Get Pro/ })).toBeNull();
    },
  );

  test('loads on Try again', async () => {
    const { services } = await renderWithBillingOutcome('failed');
    await screen.findByText('Could not get the price');

    services.billing.outcome = 'succeeded';
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  });

  test('loads when the phone reconnects', async () => {
    const { services } = await renderWithBillingOutcome('offline');
    await screen.findByText('You’re offline');

    services.billing.outcome = 'succeeded';
    await act(async () => services.network.emitReconnect());

    expect(await screen.findByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  });
});

describe('purchase', () => {
  test('activates Pro', async () => {
    await renderApp({ route: '/upgrade' });

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByRole('heading', { name: 'You have Pro' })).toBeVisible();
  });

  test('is requested once on a double tap', async () => {
    const { services } = await renderApp({ route: '/upgrade' });
    const purchase = jest.spyOn(services.billing, 'purchase');

    await pressButton(PURCHASE_LABEL, { pressCount: 2 });

    await screen.findByText('You have Pro');
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('buys the selected product when the store has several', async () => {
    const services = createTestServices();
    const yearlyProduct = { id: 'pro_yearly', displayPrice: '79,00 €', period: 'year' } as const;
    jest.spyOn(services.billing, 'getProducts').mockResolvedValue([FAKE_PRODUCT, yearlyProduct]);
    const purchase = jest.spyOn(services.billing, 'purchase');
    await renderApp({ services, route: '/upgrade' });

    fireEvent.press(await screen.findByRole('radio', { name: 'Yearly' }));
    await pressButton('Get Pro for 79,00 € a year');

    await screen.findByText('You have Pro');
    expect(purchase.mock.calls).toEqual([['pro_yearly']]);
  });

  test('disables the other actions while it is in progress', async () => {
    const { services } = await renderApp({ route: '/upgrade' });
    jest.spyOn(services.billing, 'purchase').mockReturnValue(new Promise(() => {}));

    await pressButton(PURCHASE_LABEL);

    await screen.findByText('Waiting for the store…');
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
    expect(await screen.findByRole('button', { name: AD_LABEL })).toBeDisabled();
  });

  test('closes the screen when a save is waiting', async () => {
    await renderApp({ route: '/upgrade?reason=quota' });
    await screen.findByText(/Your draft is kept/);

    await pressButton(PURCHASE_LABEL);

    await waitUntilClosed();
  });

  test('continues to Cloud sync when its lock opened Upgrade', async () => {
    await renderApp({ route: '/upgrade?reason=sync' });

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByRole('heading', { name: 'Cloud sync' })).toBeVisible();
  });

  test('is cached when it completes after the screen has closed', async () => {
    const { services, database } = await renderApp({ route: '/upgrade' });
    const response = createDeferred<StoreEntitlement>();
    jest.spyOn(services.billing, 'purchase').mockReturnValue(response.promise);
    await pressButton(PURCHASE_LABEL);
    await pressButton('Close');

    services.billing.activateSubscription();
    response.resolve(await services.billing.getEntitlement());

    await waitFor(async () =>
      expect(await database.read(getCachedEntitlement)).toMatchObject({ isPro: true }),
    );
  });

  test('shows no error when the user cancels it', async () => {
    const { services } = await renderApp({ route: '/upgrade' });
    const cancellation = createDeferred();
    jest.spyOn(services.billing, 'purchase').mockImplementation(async () => {
      await cancellation.promise;
      throw new BillingError('canceled');
    });
    await pressButton(PURCHASE_LABEL);
    await screen.findByText('Waiting for the store…');

    cancellation.resolve();

    await screen.findByText(PURCHASE_LABEL);
    expect(screen.queryByText('The purchase didn’t go through')).toBeNull();
  });

  test('reports a failure and grants nothing', async () => {
    const { services, database } = await renderApp({ route: '/upgrade' });
    await screen.findByText(PURCHASE_LABEL);

    services.billing.outcome = 'failed';
    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByText('The purchase didn’t go through')).toBeVisible();
    expect(await database.read(getCachedEntitlement)).toMatchObject({ isPro: false });
  });

  test('reports a payment that the store has not confirmed', async () => {
    const { services } = await renderApp({ route: '/upgrade' });
    jest
      .spyOn(services.billing, 'purchase')
      .mockResolvedValue(await services.billing.getEntitlement());

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByText('Your payment is pending')).toBeVisible();
  });
});

describe('restore', () => {
  test('closes the screen when a save is waiting', async () => {
    const { services } = await renderApp({ route: '/upgrade?reason=quota' });

    services.billing.activateSubscription();
    await pressButton('Restore purchase');

    await waitUntilClosed();
  });
});
