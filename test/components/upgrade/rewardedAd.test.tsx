import { screen, waitFor } from '@testing-library/react-native';

import { getCurrentQuota } from '@/db/quota';
import { pressButton } from '@/test/support/interactions';
import { navigateTo, renderApp, type RenderedApp } from '@/test/support/renderApp';
import { createTestServices } from '@/test/support/testServices';

import { AD_LABEL, waitUntilClosed } from './upgradeQueries';

async function getBonusCount({ database }: RenderedApp) {
  return (await database.read((session) => getCurrentQuota(session, new Date()))).bonus;
}

describe('rewarded ad', () => {
  test('is not requested before Upgrade opens', async () => {
    const { services } = await renderApp({ route: '/profile' });
    expect(services.ads.requests).toEqual([]);

    await navigateTo('/upgrade');

    await screen.findByText(AD_LABEL);
    expect(services.ads.requests).toEqual([{ isPersonalized: false }]);
  });

  test('is recorded as a use of the ads channel', async () => {
    const { runtime } = await renderApp({ route: '/upgrade' });

    await screen.findByText(AD_LABEL);
    expect(runtime.privacyStore.getState().channelUsage.ads).toEqual(expect.any(String));
  });

  test('is never requested for a Pro user', async () => {
    const { services } = await renderApp({ isPro: true, route: '/upgrade' });

    await screen.findByText('You have Pro');
    expect(services.ads.requests).toEqual([]);
  });

  test('has no button when it fails to load', async () => {
    const services = createTestServices();
    services.ads.outcome = 'loadFailed';
    const handleLoadEnd = jest.fn();
    services.ads.onLoaded(handleLoadEnd);

    await renderApp({ services, route: '/upgrade' });

    await waitFor(() => expect(handleLoadEnd).toHaveBeenCalled());
    expect(screen.queryByRole('button', { name: AD_LABEL })).toBeNull();
  });

  test('adds one bonus run on a double tap', async () => {
    const app = await renderApp({ route: '/upgrade' });

    await pressButton(AD_LABEL, { pressCount: 2 });

    await screen.findByText(/\+1 bonus/);
    expect(await getBonusCount(app)).toBe(1);
  });

  test('adds a bonus run for each completed ad', async () => {
    await renderApp({ route: '/upgrade' });
    await pressButton(AD_LABEL);
    await screen.findByText(/\+1 bonus/);

    await pressButton(AD_LABEL);

    expect(await screen.findByText(/\+2 bonus/)).toBeVisible();
  });

  test('closes the screen when a save is waiting', async () => {
    await renderApp({ route: '/upgrade?reason=quota' });

    await pressButton(AD_LABEL);

    await waitUntilClosed();
  });

  test('adds nothing and keeps the screen open when abandoned', async () => {
    const app = await renderApp({ route: '/upgrade?reason=quota' });
    app.services.ads.outcome = 'abandoned';

    await pressButton(AD_LABEL);

    await screen.findByText('Watch the whole ad to get the bonus invoice');
    expect(await getBonusCount(app)).toBe(0);
    expect(screen.getByText(/Your draft is kept/)).toBeVisible();
  });

  test('adds nothing when playback fails', async () => {
    const app = await renderApp({ route: '/upgrade' });
    jest.spyOn(app.services.ads, 'show').mockRejectedValue(new Error('playback failed'));

    await pressButton(AD_LABEL);

    await screen.findByText('Could not add the bonus invoice, try again');
    expect(await getBonusCount(app)).toBe(0);
  });
});
