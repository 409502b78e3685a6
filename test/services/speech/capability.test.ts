import { createTestSpeechService } from './createTestSpeechService';
import { mockRecognizer } from './mockRecognizer';

const ON_DEVICE = { mode: 'onDevice', canDownloadLanguage: false };
const ONLINE = { mode: 'online', canDownloadLanguage: false };
const BRITISH_LOCALE = { languageTag: 'en-GB', regionCode: 'GB' };

describe('getCapability', () => {
  it.each(['ios17', 'ios18', 'android13'] as const)(
    'is on-device on %s with the model',
    async (os) => {
      expect(await createTestSpeechService(os).getCapability()).toEqual(ON_DEVICE);
    },
  );

  it('is online on Android 12, which claims on-device support but does not enforce it', async () => {
    expect(await createTestSpeechService('android12').getCapability()).toEqual(ONLINE);
  });

  it.each([
    { languageTag: 'es-US', regionCode: 'US' },
    { languageTag: 'en-US', regionCode: 'GB' },
    { languageTag: 'en-US', regionCode: 'DE' },
  ])('is online on iOS when the dictation language is not the default of %j', async (locale) => {
    expect(await createTestSpeechService('ios18', locale).getCapability()).toEqual(ONLINE);
  });

  it('is online on an iPhone without on-device recognition', async () => {
    const speech = createTestSpeechService('ios17');
    mockRecognizer.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await speech.getCapability()).toEqual(ONLINE);
  });

  it('offers the download on Android 13 when the model is missing', async () => {
    const speech = createTestSpeechService('android13', BRITISH_LOCALE);

    expect(await speech.getCapability()).toEqual({ mode: 'online', canDownloadLanguage: true });
  });

  it('is online when Android rejects the locale query', async () => {
    const speech = createTestSpeechService('android13');
    mockRecognizer.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    expect(await speech.getCapability()).toEqual(ONLINE);
  });

  it('has no mode on a phone without a recognizer', async () => {
    const speech = createTestSpeechService('android12');
    mockRecognizer.isRecognitionAvailable.mockReturnValue(false);

    expect(await speech.getCapability()).toEqual({ mode: null, canDownloadLanguage: false });
  });
});

describe.each(['hasPermission', 'requestPermission'] as const)('%s', (method) => {
  it('needs only the microphone for on-device recognition', async () => {
    expect(await createTestSpeechService('ios18')[method]('onDevice')).toBe(true);
  });

  it('also needs the speech permission for online recognition', async () => {
    expect(await createTestSpeechService('ios18')[method]('online')).toBe(false);
  });
});

describe('downloadLanguage', () => {
  it.each([
    ['download_success', 'installed'],
    ['opened_dialog', 'pending'],
    ['download_scheduled', 'pending'],
  ])('reports %s as %s', async (status, expectedResult) => {
    const speech = createTestSpeechService('android13', BRITISH_LOCALE);
    const download = mockRecognizer.androidTriggerOfflineModelDownload.mockResolvedValue({
      status,
    });

    expect(await speech.downloadLanguage()).toBe(expectedResult);
    expect(download).toHaveBeenCalledWith({ locale: 'en-GB' });
  });
});
