import merge from 'lodash/merge';

import { getChannelState, type PrivacyConditions } from '@/domain/privacy/channels';
import {
  describeAdChoice,
  describeCrashReportChoice,
  describeDocumentLocation,
  describeRecognition,
  summarizeSentData,
  summarizeSharing,
} from '@/domain/privacy/privacySummaries';

const USE_TIME = '2027-03-10T09:30:00.000Z';
const ONLINE_SPEECH_GRANTED = { prefs: { onlineSpeechConsent: 'granted' } };

/** Defaults to a free user's first launch, in a build that has both vendors. */
function buildConditions(overrides: object = {}): PrivacyConditions {
  const conditions: PrivacyConditions = {
    prefs: { crashReports: false, personalizedAds: false, onlineSpeechConsent: 'unasked' },
    channelUsage: {},
    isPro: false,
    hasCrashVendor: true,
    hasAdVendor: true,
    speechMode: 'onDevice',
    sync: { status: 'locked', hasServerCopy: false, lastContactAt: null },
  };
  return merge(conditions, overrides);
}

describe('getChannelState', () => {
  it.each([
    ['crashReports', {}, false, 'Until you turn them on'],
    ['crashReports', { prefs: { crashReports: true } }, true, 'Only when the app breaks'],
    ['crashReports', { prefs: { crashReports: true }, hasCrashVendor: false }, false, 'sends none'],
    ['ads', {}, true, 'bonus invoices, not personalized'],
    ['ads', { prefs: { personalizedAds: true } }, true, 'bonus invoices, personalized'],
    ['ads', { isPro: true }, false, 'Pro has no ads'],
    ['ads', { hasAdVendor: false }, false, 'This version has no ads'],
    ['onlineSpeech', ONLINE_SPEECH_GRANTED, false, 'doesn’t need it'],
    ['onlineSpeech', { ...ONLINE_SPEECH_GRANTED, speechMode: null }, false, 'Not available'],
    ['onlineSpeech', { ...ONLINE_SPEECH_GRANTED, speechMode: 'online' }, true, 'mic is on'],
    ['onlineSpeech', { speechMode: 'online' }, false, 'Until you allow it'],
    ['sync', {}, false, 'Only with Pro'],
    ['sync', { sync: { status: 'unavailable' } }, false, 'This version has no sync'],
    ['sync', { sync: { status: 'off' } }, false, 'You turned it off'],
    ['sync', { sync: { status: 'lapsed' } }, false, 'Stopped when Pro ended'],
    ['sync', { sync: { status: 'synced' } }, true, 'copy on our server'],
    ['sync', { sync: { status: 'offline' } }, true, 'copy on our server'],
  ] as const)('describes %s with %j', (id, overrides, isOn, expectedText) => {
    expect(getChannelState(id, buildConditions(overrides))).toMatchObject({
      isOn,
      explanation: expect.stringContaining(expectedText),
    });
  });
});

describe('describeDocumentLocation', () => {
  it.each([
    ['locked', false, 'Your documents stay on this phone'],
    ['unavailable', false, 'Your documents stay on this phone'],
    ['off', false, 'Your documents stay on this phone'],
    ['lapsed', false, 'Your documents stay on this phone'],
    ['lapsed', true, 'New changes stay on this phone'],
    ['syncing', false, 'Your documents sync to our server'],
    ['offline', true, 'Your documents sync to our server'],
  ])('describes status %s with hasServerCopy %s', (status, hasServerCopy, expectedTitle) => {
    const conditions = buildConditions({ sync: { status, hasServerCopy } });

    expect(describeDocumentLocation(conditions).title).toBe(expectedTitle);
  });
});

describe('the explanations of the switches', () => {
  it('say that a build without a crash vendor sends no report', () => {
    expect(describeCrashReportChoice(buildConditions({ hasCrashVendor: false }))).toMatch(
      'sends none',
    );
  });

  it.each([
    [{}, 'Bonus invoices work either way'],
    [{ isPro: true }, 'Pro has no ads'],
    [{ hasAdVendor: false }, 'This version has no ads'],
  ])('describe ads with %j', (overrides, expectedText) => {
    expect(describeAdChoice(buildConditions(overrides))).toMatch(expectedText);
  });
});

describe('describeRecognition', () => {
  it.each([
    ['onDevice', 'granted', 'Recognized on this phone'],
    ['online', 'granted', 'May be recognized online'],
    ['online', 'declined', 'Off until you allow online recognition'],
    [null, 'granted', 'No speech recognition on this phone'],
    [undefined, 'unasked', 'Checking this phone'],
  ] as const)('describes mode %s with consent %s', (speechMode, consent, expectedTitle) => {
    const conditions = buildConditions({ prefs: { onlineSpeechConsent: consent } });

    expect(describeRecognition({ ...conditions, speechMode }).title).toBe(expectedTitle);
  });
});

describe('summarizeSentData', () => {
  it('says that nothing was sent while no channel has been used', () => {
    expect(summarizeSentData(buildConditions())).toBe('Nothing but the files you shared');
  });

  it('names each channel that was used, even if it is off now', () => {
    const conditions = buildConditions({
      channelUsage: { crashReports: USE_TIME },
      sync: { status: 'off', lastContactAt: USE_TIME },
    });

    expect(summarizeSentData(conditions)).toBe('Crash reports · Cloud sync');
  });
});

describe('summarizeSharing', () => {
  it.each([
    [{}, 'Sharing is off'],
    [{ sync: { status: 'lapsed' } }, 'Sharing is off'],
    [{ sync: { status: 'synced' } }, 'Some sharing'],
    [{ prefs: { crashReports: true } }, 'Some sharing'],
    [{ prefs: { personalizedAds: true } }, 'Some sharing'],
    [ONLINE_SPEECH_GRANTED, 'Some sharing'],
  ])('summarizes %j', (overrides, expectedSummary) => {
    expect(summarizeSharing(buildConditions(overrides))).toBe(expectedSummary);
  });
});
