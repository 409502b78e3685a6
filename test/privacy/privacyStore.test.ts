import { createPrivacyStore } from '@/store/privacyStore';
import { createTestServices, type TestServices } from '@/test/support/testServices';

const DEFAULT_PREFS = {
  crashReports: false,
  personalizedAds: false,
  onlineSpeechConsent: 'unasked',
};

let services: TestServices;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T09:30:00.000Z') });
  services = createTestServices();
});

afterEach(() => {
  jest.useRealTimers();
});

async function launchStore() {
  const store = await createPrivacyStore(services);
  return { ...store.getState(), getState: store.getState };
}

describe('saved preferences', () => {
  it('are off at first launch', async () => {
    expect((await launchStore()).prefs).toEqual(DEFAULT_PREFS);
  });

  it.each(['{"crashReports":tr', 'null', '{"crashReports":"true","personalizedAds":1}'])(
    'are off when the stored value is %s',
    async (storedValue) => {
      jest.spyOn(services.preferences, 'getItem').mockResolvedValue(storedValue);

      expect((await launchStore()).prefs).toEqual(DEFAULT_PREFS);
    },
  );

  it('are off when the storage cannot be read', async () => {
    jest.spyOn(services.preferences, 'getItem').mockRejectedValue(new Error('EIO'));

    expect((await launchStore()).prefs).toEqual(DEFAULT_PREFS);
  });

  it('reach the adapters before the launch continues', async () => {
    await (await launchStore()).updatePrefs({ crashReports: true, personalizedAds: true });
    services = { ...createTestServices(), preferences: services.preferences };

    await launchStore();

    expect(services.crashReporter.isEnabled).toBe(true);
    expect(services.ads).toMatchObject({ isPersonalized: true, requests: [] });
  });
});

describe('updatePrefs', () => {
  it('discards queued reports when crash reports are turned off', async () => {
    const { updatePrefs, reportError } = await launchStore();
    await updatePrefs({ crashReports: true });
    reportError(new Error('failure'), []);

    await updatePrefs({ crashReports: false });

    expect(services.crashReporter.queuedReports).toEqual([]);
  });

  it('discards a personalized ad when personalization is turned off', async () => {
    const { updatePrefs } = await launchStore();
    await updatePrefs({ personalizedAds: true });
    services.ads.load();
    jest.runAllTimers();

    await updatePrefs({ personalizedAds: false });

    expect(services.ads.isLoaded()).toBe(false);
  });

  it('reverts only the change whose write failed', async () => {
    const { updatePrefs, getState } = await launchStore();
    jest.spyOn(services.preferences, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

    const results = await Promise.all([
      updatePrefs({ crashReports: true }),
      updatePrefs({ personalizedAds: true }),
    ]);

    expect(results).toEqual([false, true]);
    expect(getState().prefs).toEqual({ ...DEFAULT_PREFS, personalizedAds: true });
    expect(services.crashReporter.isEnabled).toBe(false);
  });
});

describe('reportError', () => {
  it('passes nothing to the adapter without consent', async () => {
    (await launchStore()).reportError(new Error('failure'), []);

    expect(services.crashReporter.queuedReports).toEqual([]);
  });

  it('records when a report was sent, also for the next launch', async () => {
    const { updatePrefs, reportError } = await launchStore();
    await updatePrefs({ crashReports: true });

    reportError(new Error('failure'), []);

    expect((await launchStore()).channelUsage).toEqual({
      crashReports: '2027-03-10T09:30:00.000Z',
    });
  });

  it('records no use when the adapter does not accept the report', async () => {
    const { updatePrefs, reportError, getState } = await launchStore();
    await updatePrefs({ crashReports: true });
    jest.spyOn(services.crashReporter, 'sendReport').mockReturnValue(false);

    reportError(new Error('failure'), []);

    expect(getState().channelUsage).toEqual({});
  });
});
