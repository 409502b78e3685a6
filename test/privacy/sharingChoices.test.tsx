import { screen, waitFor } from '@testing-library/react-native';

import { CHANNEL_DESCRIPTIONS } from '@/domain/privacy/channels';
import { renderSavedEditor } from '@/test/support/editor';
import { pressButton } from '@/test/support/interactions';
import { navigateTo, relaunchApp, renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/testDatabase';
import { createTestServices } from '@/test/support/testServices';

import { findFilesContaining } from './support/deviceFiles';
import {
  mockDefaultErrorHandler,
  throwUncaughtError,
  toggleSwitch,
} from './support/privacyActions';

function createOnlineSpeechServices() {
  const services = createTestServices();
  services.speech.capability = { mode: 'online', canDownloadLanguage: true };
  return services;
}

describe('the two switches', () => {
  it('are off at first launch', async () => {
    await renderApp({ route: '/settings' });

    await pressButton(/Sharing is off/);

    expect(await screen.findByRole('switch', { name: 'Crash reports' })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: 'Personalized ads' })).not.toBeChecked();
  });

  it('revert and say so when the choice cannot be saved', async () => {
    const { services } = await renderApp({ route: '/privacy' });
    jest.spyOn(services.preferences, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await toggleSwitch('Crash reports');

    expect(await screen.findByText('Could not save that choice, try again')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Crash reports' })).not.toBeChecked();
  });
});

describe('crash reports', () => {
  it('report an uncaught error with the route pattern, not the document id', async () => {
    mockDefaultErrorHandler();
    const { services, database } = await renderApp({ route: '/privacy' });
    await toggleSwitch('Crash reports');
    await navigateTo(`/documents/${(await seedDocument(database)).id}`);

    await throwUncaughtError(new RangeError('failure'));

    expect(services.crashReporter.queuedReports).toMatchObject([
      { errorClass: 'RangeError', routePattern: '/documents/[id]' },
    ]);
  });

  it('leave an uncaught error to React Native alone without consent', async () => {
    const defaultHandler = mockDefaultErrorHandler();
    const { services } = await renderApp();
    const error = new Error('failure');

    await throwUncaughtError(error);

    expect(defaultHandler).toHaveBeenCalledWith(error, true);
    expect(services.crashReporter.queuedReports).toEqual([]);
  });

  it('show a sample that equals a real report, without sending it', async () => {
    mockDefaultErrorHandler();
    const { services } = await renderApp({ route: '/privacy' });
    await toggleSwitch('Crash reports');

    await pressButton('See a report');
    await screen.findByText('The whole report');
    expect(services.crashReporter.queuedReports).toEqual([]);

    await throwUncaughtError(new TypeError('failure'));
    const sentValues = services.crashReporter.queuedReports.flatMap(Object.values).flat();
    expect(sentValues).toContain('/privacy/report');
    sentValues.forEach((value) => expect(screen.getByText(value)).toBeOnTheScreen());
  });
});

describe('ads', () => {
  it('follow the saved choice in the first request after a relaunch', async () => {
    const app = await renderApp({ route: '/privacy' });
    await toggleSwitch('Personalized ads');
    await relaunchApp(app);

    await navigateTo('/upgrade');

    await waitFor(() => expect(app.services.ads.requests).toEqual([{ isPersonalized: true }]));
  });

  it.each([false, true])('give a bonus invoice with personalizedAds %s', async (isPersonalized) => {
    await renderApp({ route: '/privacy' });
    if (isPersonalized) await toggleSwitch('Personalized ads');
    await navigateTo('/upgrade');

    await pressButton('Watch ad for +1 invoice');

    await navigateTo('/settings');
    expect(await screen.findByRole('button', { name: /\+1 bonus/ })).toBeOnTheScreen();
  });
});

describe('Sent from this phone', () => {
  it('shows every channel as never used at first launch', async () => {
    await renderApp({ route: '/privacy/sent' });

    expect(await screen.findAllByText('Never used')).toHaveLength(4);
  });

  it('shows when an ad was last requested', async () => {
    await renderApp({ route: '/upgrade' });
    await screen.findByRole('button', { name: 'Watch ad for +1 invoice' });

    await navigateTo('/privacy/sent');

    expect(await screen.findByLabelText(/^Ads: On.*Last used/)).toBeOnTheScreen();
  });

  it('shows no ad request for a Pro user', async () => {
    const { services } = await renderApp({ route: '/upgrade', isPro: true });

    await navigateTo('/privacy/sent');

    expect(await screen.findByLabelText(/^Ads: Off.*Never used/)).toBeOnTheScreen();
    expect(services.ads.requests).toEqual([]);
  });

  it('shows when online speech was last used', async () => {
    await renderApp({ services: createOnlineSpeechServices(), route: '/privacy/voice' });
    await toggleSwitch('Online recognition');
    await navigateTo('/capture?listen=1');
    await pressButton('Stop listening');

    await navigateTo('/privacy/sent');

    expect(await screen.findByLabelText(/^Online speech: On.*Last used/)).toBeOnTheScreen();
  });

  it('is repeated by the privacy notice', async () => {
    await renderApp({ route: '/privacy' });

    await pressButton('Privacy notice');

    for (const { contents } of Object.values(CHANNEL_DESCRIPTIONS)) {
      expect(await screen.findByText(contents, { exact: false })).toBeOnTheScreen();
    }
  });
});

describe('Your voice', () => {
  it('keeps recognition on a phone that supports it, even with online consent', async () => {
    const { services } = await renderApp({ route: '/privacy/voice' });
    await toggleSwitch('Online recognition');

    await navigateTo('/capture?listen=1');

    await waitFor(() => expect(services.speech.startedModes).toEqual(['onDevice']));
  });

  it('stops online listening when consent is withdrawn', async () => {
    const services = createOnlineSpeechServices();
    await renderApp({ services, route: '/privacy/voice' });
    await toggleSwitch('Online recognition');

    await toggleSwitch('Online recognition');

    await screen.findByText('Off until you allow online recognition');
    await navigateTo('/capture');
    await pressButton('Start listening');
    await screen.findByText('Voice needs online recognition');
    expect(services.speech.startedModes).toEqual([]);
  });

  it('recognizes speech on the phone after the language download', async () => {
    await renderApp({ services: createOnlineSpeechServices(), route: '/privacy/voice' });

    await pressButton('Download English');

    expect(await screen.findByText('Recognized on this phone')).toBeOnTheScreen();
  });

  it.each([
    ['is pending', async () => 'pending' as const, /Your phone will handle the download/],
    ['fails', () => Promise.reject(new Error('offline')), /Could not download/],
  ])('claims no on-device recognition when the download %s', async (_outcome, download, toast) => {
    const services = createOnlineSpeechServices();
    services.speech.downloadLanguage = download;
    await renderApp({ services, route: '/privacy/voice' });

    await pressButton('Download English');

    expect(await screen.findByText(toast)).toBeOnTheScreen();
    expect(screen.queryByText('Recognized on this phone')).not.toBeOnTheScreen();
  });

  it('erases the saved transcripts', async () => {
    const { services } = await renderApp({
      route: '/privacy/voice',
      seed: (database) => seedDocument(database, { sourceText: 'transcriptmarker' }),
    });
    await screen.findByText('1 saved transcript');

    await pressButton('Erase saved transcripts');
    await pressButton('Erase transcripts');

    await screen.findByText('Transcripts erased');
    expect(await screen.findByText('0 saved transcripts')).toBeOnTheScreen();
    expect(findFilesContaining(services, 'transcriptmarker')).toEqual([]);
  });

  it('offers no erasure while an open editor would save its transcript again', async () => {
    await renderSavedEditor({ sourceText: 'Fix kitchen faucet' });

    await navigateTo('/privacy/voice');

    await screen.findByText('First close the document you’re editing');
    expect(screen.queryByRole('button', { name: /Erase saved transcripts/ })).not.toBeOnTheScreen();
  });
});
