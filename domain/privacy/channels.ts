// The four ways in which the app itself can send data, described for the current conditions.
import type { ChannelUsage, PrivacyPrefs } from './privacyPrefs';
import { isSyncActive, type SyncSummary } from '../sync/syncStatus';

export const CHANNEL_IDS = ['crashReports', 'ads', 'onlineSpeech', 'sync'] as const;
export type ChannelId = (typeof CHANNEL_IDS)[number];

/** Shown by both "Sent from this phone" and the privacy notice, so that they cannot disagree. */
export const CHANNEL_DESCRIPTIONS: Record<ChannelId, { name: string; contents: string }> = {
  crashReports: {
    name: 'Crash reports',
    contents:
      'The kind of error, where in the app it happened, and your app and system version. Never your clients, prices or words.',
  },
  ads: {
    name: 'Ads',
    contents:
      'A request for an ad, which shows the ad network your internet address and type of phone. Never your documents or clients.',
  },
  onlineSpeech: {
    name: 'Online speech',
    contents:
      'What you say while the mic is on, for your phone’s speech service (such as Apple or Google) to turn into text.',
  },
  sync: {
    name: 'Cloud sync',
    contents:
      'Your business profile, logo, clients, presets and documents, with your Pro receipt and a random ID. Never transcripts or unsaved drafts.',
  },
};

export interface PrivacyConditions {
  prefs: PrivacyPrefs;
  channelUsage: ChannelUsage;
  isPro: boolean;
  hasCrashVendor: boolean;
  hasAdVendor: boolean;
  /** Null when the phone has no recognizer; undefined until the system has answered. */
  speechMode: 'onDevice' | 'online' | null | undefined;
  sync: Pick<SyncSummary, 'status' | 'hasServerCopy' | 'lastContactAt'>;
}

interface ChannelStatus {
  isOn: boolean;
  explanation: string;
}

export interface ChannelState extends ChannelStatus {
  id: ChannelId;
  lastUsedAt: string | null;
}

function getCrashReportStatus({ hasCrashVendor, prefs }: PrivacyConditions): ChannelStatus {
  if (!hasCrashVendor) return { isOn: false, explanation: 'This version sends none' };
  return prefs.crashReports
    ? { isOn: true, explanation: 'Only when the app breaks' }
    : { isOn: false, explanation: 'Until you turn them on' };
}

function getAdStatus({ hasAdVendor, isPro, prefs }: PrivacyConditions): ChannelStatus {
  if (!hasAdVendor) return { isOn: false, explanation: 'This version has no ads' };
  if (isPro) return { isOn: false, explanation: 'Pro has no ads' };
  const personalization = prefs.personalizedAds ? 'personalized' : 'not personalized';
  return { isOn: true, explanation: `Only for bonus invoices, ${personalization}` };
}

function getOnlineSpeechStatus({ speechMode, prefs }: PrivacyConditions): ChannelStatus {
  if (speechMode === null) return { isOn: false, explanation: 'Not available on this phone' };
  if (speechMode === 'onDevice') return { isOn: false, explanation: 'This phone doesn’t need it' };
  return prefs.onlineSpeechConsent === 'granted'
    ? { isOn: true, explanation: 'Only while the mic is on' }
    : { isOn: false, explanation: 'Until you allow it' };
}

function getSyncChannelStatus({ sync }: PrivacyConditions): ChannelStatus {
  const explanations: Partial<Record<SyncSummary['status'], string>> = {
    locked: 'Only with Pro',
    unavailable: 'This version has no sync',
    off: 'You turned it off',
    lapsed: 'Stopped when Pro ended',
  };
  return {
    isOn: isSyncActive(sync.status),
    explanation: explanations[sync.status] ?? 'Keeps a copy on our server',
  };
}

const STATUS_GETTERS: Record<ChannelId, (conditions: PrivacyConditions) => ChannelStatus> = {
  crashReports: getCrashReportStatus,
  ads: getAdStatus,
  onlineSpeech: getOnlineSpeechStatus,
  sync: getSyncChannelStatus,
};

export function getChannelState(id: ChannelId, conditions: PrivacyConditions): ChannelState {
  const lastUsedAt = id === 'sync' ? conditions.sync.lastContactAt : conditions.channelUsage[id];
  return { id, lastUsedAt: lastUsedAt ?? null, ...STATUS_GETTERS[id](conditions) };
}
