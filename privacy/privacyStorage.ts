import type { z } from 'zod';

import {
  type ChannelUsage,
  channelUsageSchema,
  type PrivacyPrefs,
  privacyPrefsSchema,
} from '@/domain/privacy/privacyPrefs';
import type { PreferenceStore } from '@/services/preferences/PreferenceStore';

const PRIVACY_PREFS_KEY = 'privacy.prefs';
const CHANNEL_USAGE_KEY = 'privacy.channelUsage';

/** Returns the defaults of `schema` when the stored value is absent or unreadable. */
async function readObject<Value>(
  preferences: PreferenceStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  try {
    return schema.parse(JSON.parse((await preferences.getItem(key)) ?? '{}'));
  } catch {
    return schema.parse({});
  }
}

export function readPrivacyPrefs(preferences: PreferenceStore): Promise<PrivacyPrefs> {
  return readObject(preferences, PRIVACY_PREFS_KEY, privacyPrefsSchema);
}

export function writePrivacyPrefs(
  preferences: PreferenceStore,
  prefs: PrivacyPrefs,
): Promise<void> {
  return preferences.setItem(PRIVACY_PREFS_KEY, JSON.stringify(prefs));
}

export function readChannelUsage(preferences: PreferenceStore): Promise<ChannelUsage> {
  return readObject(preferences, CHANNEL_USAGE_KEY, channelUsageSchema);
}

export function writeChannelUsage(
  preferences: PreferenceStore,
  usage: ChannelUsage,
): Promise<void> {
  return preferences.setItem(CHANNEL_USAGE_KEY, JSON.stringify(usage));
}
