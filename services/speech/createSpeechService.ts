import { Mutex } from 'async-mutex';
import { openSettings } from 'expo-linking';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import type { DeviceInfo } from '@/services/device/DeviceInfo';

import { getDictationLanguage, isDeviceLanguage } from './dictationLanguage';
import { createRecognitionOptions } from './recognitionOptions';
import { RecognitionSession } from './RecognitionSession';
import type { SpeechEndReason, SpeechService } from './SpeechService';

type OfflineModelStatus = 'installed' | 'downloadable' | 'unsupported';

/** `installed` only where the OS enforces `requiresOnDeviceRecognition` for `language`. */
async function getOfflineModelStatus(
  language: string,
  device: DeviceInfo,
): Promise<OfflineModelStatus> {
  if (!recognizer.supportsOnDeviceRecognition()) return 'unsupported';
  // iOS answers for the device's own language, and silently goes online for one that it lacks.
  if (device.osName === 'ios') {
    return isDeviceLanguage(language, device) ? 'installed' : 'unsupported';
  }
  try {
    // Both lists are empty before Android 13, where the requirement is only a hint.
    const { locales, installedLocales } = await recognizer.getSupportedLocales({});
    if (installedLocales.includes(language)) return 'installed';
    return locales.includes(language) ? 'downloadable' : 'unsupported';
  } catch {
    // Some manufacturers' recognizers reject the query.
    return 'unsupported';
  }
}

/** iOS keeps the audio session active after recognition, which keeps other apps' audio paused. */
function releaseAudioSession(): void {
  try {
    recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // It throws while a call holds the audio session, and then there is nothing to release.
  }
}

export function createSpeechService(device: DeviceInfo): SpeechService {
  const language = getDictationLanguage(device);
  // Native events carry no session id, so a session waits until the previous one has ended.
  const recognizerMutex = new Mutex();

  return {
    async getCapability() {
      const modelStatus = await getOfflineModelStatus(language, device);
      if (modelStatus === 'installed') return { mode: 'onDevice', canDownloadLanguage: false };
      return {
        mode: recognizer.isRecognitionAvailable() ? 'online' : null,
        canDownloadLanguage: modelStatus === 'downloadable',
      };
    },

    // On iOS, only online recognition needs the speech permission besides the microphone.
    async hasPermission(mode) {
      const { granted } = await (mode === 'onDevice'
        ? recognizer.getMicrophonePermissionsAsync()
        : recognizer.getPermissionsAsync());
      return granted;
    },

    async requestPermission(mode) {
      const { granted } = await (mode === 'onDevice'
        ? recognizer.requestMicrophonePermissionsAsync()
        : recognizer.requestPermissionsAsync());
      return granted;
    },

    openSystemSettings: openSettings,

    async downloadLanguage() {
      const { status } = await recognizer.androidTriggerOfflineModelDownload({ locale: language });
      return status === 'download_success' ? 'installed' : 'pending';
    },

    startListening(mode, listener) {
      const session = new RecognitionSession(createRecognitionOptions(mode, language), listener);
      void recognizerMutex.runExclusive(async () => {
        const reason = await session.listen().catch((): SpeechEndReason => 'unavailable');
        if (device.osName === 'ios') releaseAudioSession();
        listener.onEnd(reason);
      });
      return { stop: () => session.stop('stopped') };
    },
  };
}
