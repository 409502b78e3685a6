// The sentences of the Privacy screen that depend on the plan, the build or the phone.
import {
  CHANNEL_DESCRIPTIONS,
  CHANNEL_IDS,
  getChannelState,
  type PrivacyConditions,
} from './channels';
import { isSyncActive } from '../sync/syncStatus';

export interface Headline {
  title: string;
  message: string;
}

export function describeDocumentLocation({ sync }: PrivacyConditions): Headline {
  if (isSyncActive(sync.status)) {
    return {
      title: 'Your documents sync to our server',
      message: 'Cloud sync is on. Transcripts never sync.',
    };
  }
  if (sync.hasServerCopy) {
    return {
      title: 'New changes stay on this phone',
      message: 'Sync has stopped. Your synced copy is still on our server.',
    };
  }
  return { title: 'Your documents stay on this phone', message: 'No account. Cloud sync is off.' };
}

export function describeCrashReportChoice({ hasCrashVendor }: PrivacyConditions): string {
  return hasCrashVendor
    ? 'Tells us where the app broke. Never your clients, prices or words.'
    : 'This version sends none. If a later one can, it follows this choice.';
}

export function describeAdChoice({ hasAdVendor, isPro }: PrivacyConditions): string {
  if (!hasAdVendor) return 'This version has no ads. If a later one does, it follows this choice.';
  return isPro
    ? 'Pro has no ads. If Pro ends, this lets ads use your activity in other apps.'
    : 'Lets ads use your activity in other apps. Bonus invoices work either way.';
}

export function describeRecognition({ speechMode, prefs }: PrivacyConditions): Headline {
  switch (speechMode) {
    case undefined:
      return {
        title: 'Checking this phone',
        message: 'Your voice goes online only if you allow it.',
      };
    case null:
      return { title: 'No speech recognition on this phone', message: 'You can type every job.' };
    case 'onDevice':
      return { title: 'Recognized on this phone', message: 'Your voice never leaves it.' };
    case 'online':
      return prefs.onlineSpeechConsent === 'granted'
        ? {
            title: 'May be recognized online',
            message: 'Your voice can go to your phone’s speech service, such as Apple or Google.',
          }
        : {
            title: 'Off until you allow online recognition',
            message: 'This phone can’t promise to keep your voice to itself. You can always type.',
          };
  }
}

export function summarizeSentData(conditions: PrivacyConditions): string {
  const usedChannelNames = CHANNEL_IDS.filter(
    (id) => getChannelState(id, conditions).lastUsedAt !== null,
  ).map((id) => CHANNEL_DESCRIPTIONS[id].name);
  return usedChannelNames.join(' · ') || 'Nothing but the files you shared';
}

export function summarizeSharing({ prefs, sync }: PrivacyConditions): string {
  const isAnyAllowed =
    prefs.crashReports ||
    prefs.personalizedAds ||
    prefs.onlineSpeechConsent === 'granted' ||
    isSyncActive(sync.status);
  return isAnyAllowed ? 'Some sharing' : 'Sharing is off';
}

/** While sync is active, an account can be created at any moment. */
export function mayHaveSyncedCopy({ sync }: PrivacyConditions): boolean {
  return sync.hasServerCopy || isSyncActive(sync.status);
}
