import type { DeviceLocale } from '@/domain/region';
import { createSpeechService } from '@/services/speech/createSpeechService';

import { mockRecognizer, type OsProfile } from './mockRecognizer';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: require('./mockRecognizer').mockRecognizer,
}));
jest.mock('react-native', () => ({
  AppState: {
    addEventListener: (_eventName: string, listener: () => void) =>
      require('./mockRecognizer').mockRecognizer.addListener('appState', listener),
  },
}));

export function createTestSpeechService(os: OsProfile, locale: Partial<DeviceLocale> = {}) {
  mockRecognizer.resetState(os);
  return createSpeechService({
    languageTag: 'en-US',
    regionCode: 'US',
    currencyCode: 'USD',
    appVersion: '1.0.0',
    osName: os.slice(0, -2),
    osVersion: os.slice(-2),
    ...locale,
  });
}
