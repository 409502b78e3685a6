import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

import type { RecognitionMode } from './SpeechService';

const LEVEL_INTERVAL_MS = 100;

/** Biases the recognizer. An online recognizer receives this list, so it holds no user data. */
const TRADE_TERMS = [
  'invoice',
  'estimate',
  'labor',
  'materials',
  'parts',
  'per hour',
  'flat rate',
  'trip charge',
  'call-out fee',
  'service call',
  'haul away',
  'square feet',
  'linear feet',
  'cubic yards',
  'due in',
  'net 30',
  'percent off',
  'sales tax',
  'VAT',
  'deposit',
  'drywall',
  'caulk',
  'GFCI',
  'HVAC',
  'PEX',
  'P-trap',
];

export function createRecognitionOptions(
  mode: RecognitionMode,
  language: string,
): ExpoSpeechRecognitionOptions {
  return {
    lang: language,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    requiresOnDeviceRecognition: mode === 'onDevice',
    contextualStrings: TRADE_TERMS,
    iosTaskHint: 'dictation',
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
  };
}
