import type { SpeechCapability } from '@/services/speech/SpeechService';

import type { DevEnvironment } from './DevEnvironment';
import { playDictation } from './playDictation';
import { LONG_DATA } from './sampleData/longData';
import { EMPTY_DATA, type SampleData } from './sampleData/SampleData';
import { TYPICAL_DATA } from './sampleData/typicalData';

export interface DevMenuSection {
  title: string;
  /** Maps each item's label to its handler. */
  actions: Record<string, () => unknown>;
}

const DICTATION_SCRIPT =
  'Invoice Maple Street Cafe fix kitchen faucet 2 hours at $85 an hour parts $45 ' +
  'haul away old sink due in two weeks';
const ON_DEVICE_CAPABILITY: SpeechCapability = { mode: 'onDevice', canDownloadLanguage: false };

function createDataSection(environment: DevEnvironment): DevMenuSection {
  async function replaceData(data: SampleData): Promise<void> {
    await environment.loadSampleData(data);
    environment.startApp();
  }

  return {
    title: 'Replace all records',
    actions: {
      'Harbor Plumbing': () => replaceData(TYPICAL_DATA),
      'Long names, large totals': () => replaceData(LONG_DATA),
      Empty: () => replaceData(EMPTY_DATA),
    },
  };
}

function createSpeechSection(environment: DevEnvironment): DevMenuSection {
  const { speech } = environment;

  function selectFakeRecognizer(capability: SpeechCapability, isPermissionGranted = true): void {
    speech.capability = capability;
    speech.isPermissionGranted = isPermissionGranted;
    environment.selectRecognizer('fake');
  }

  return {
    title: 'Recognizer',
    actions: {
      Real: () => environment.selectRecognizer('device'),
      'Fake, on device': () => selectFakeRecognizer(ON_DEVICE_CAPABILITY),
      'Fake, online': () => selectFakeRecognizer({ mode: 'online', canDownloadLanguage: true }),
      'Fake, denied': () => selectFakeRecognizer(ON_DEVICE_CAPABILITY, false),
      None: () => selectFakeRecognizer({ mode: null, canDownloadLanguage: false }),
    },
  };
}

export function createDevMenu(environment: DevEnvironment): DevMenuSection[] {
  const { speech, billing, ads } = environment;
  return [
    createDataSection(environment),
    createSpeechSection(environment),
    {
      title: 'While a fake listens',
      actions: {
        'Play dictation': () => playDictation(speech, DICTATION_SCRIPT),
        Interrupt: () => speech.endSession('interrupted'),
      },
    },
    {
      title: 'Pro subscription',
      actions: {
        Activate() {
          billing.activateSubscription();
          environment.startApp();
        },
        Expire() {
          billing.expireSubscription();
          environment.startApp();
        },
      },
    },
    {
      title: 'Store requests',
      actions: {
        Succeed: () => (billing.outcome = 'succeeded'),
        Cancel: () => (billing.outcome = 'canceled'),
        Fail: () => (billing.outcome = 'failed'),
        Offline: () => (billing.outcome = 'offline'),
        Unavailable: () => (billing.outcome = 'unavailable'),
      },
    },
    {
      title: 'Ads',
      actions: {
        Complete: () => (ads.outcome = 'completed'),
        Abandon: () => (ads.outcome = 'abandoned'),
        'Fail to load': () => (ads.outcome = 'loadFailed'),
      },
    },
  ];
}
