import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChannelUsage, PrivacyPrefs } from '@/domain/privacy/privacyPrefs';
import { buildCrashReport } from '@/privacy/buildCrashReport';
import {
  readChannelUsage,
  readPrivacyPrefs,
  writeChannelUsage,
  writePrivacyPrefs,
} from '@/privacy/privacyStorage';
import type { Services } from '@/services/Services';

export interface PrivacyState {
  prefs: PrivacyPrefs;
  channelUsage: ChannelUsage;
  /** True from the launch that finishes "Delete all local data" until the user has been told. */
  hasUnconfirmedDeletion: boolean;
  /** Applies `changes` at once. Returns false, after reverting them, if they cannot be saved. */
  updatePrefs: (changes: Partial<PrivacyPrefs>) => Promise<boolean>;
  recordChannelUse: (channel: keyof ChannelUsage) => void;
  /** Does nothing without consent. */
  reportError: (error: unknown, routeSegments: readonly string[]) => void;
}

export type PrivacyStore = StoreApi<PrivacyState>;

/** Resolves once the ad and crash adapters have received the saved preferences. */
export async function createPrivacyStore({
  preferences,
  ads,
  crashReporter,
  device,
}: Services): Promise<PrivacyStore> {
  const savedPrefs = await readPrivacyPrefs(preferences);
  const savedChannelUsage = await readChannelUsage(preferences);
  // Without it, a failed write would also revert a later change.
  const updateMutex = new Mutex();

  const store = createStore<PrivacyState>(() => ({
    prefs: savedPrefs,
    channelUsage: savedChannelUsage,
    hasUnconfirmedDeletion: false,
    updatePrefs: (changes) => updateMutex.runExclusive(() => updatePrefs(changes)),
    recordChannelUse,
    reportError,
  }));

  function applyPrefs(prefs: PrivacyPrefs): void {
    store.setState({ prefs });
    crashReporter.setEnabled(prefs.crashReports);
    ads.setPersonalized(prefs.personalizedAds);
  }

  async function updatePrefs(changes: Partial<PrivacyPrefs>): Promise<boolean> {
    const previousPrefs = store.getState().prefs;
    const prefs = { ...previousPrefs, ...changes };
    applyPrefs(prefs);
    try {
      await writePrivacyPrefs(preferences, prefs);
      return true;
    } catch {
      applyPrefs(previousPrefs);
      return false;
    }
  }

  function recordChannelUse(channel: keyof ChannelUsage): void {
    const channelUsage = { ...store.getState().channelUsage, [channel]: new Date().toISOString() };
    store.setState({ channelUsage });
    // A failed write must not interrupt the caller. The next one saves every channel again.
    writeChannelUsage(preferences, channelUsage).catch(noop);
  }

  function reportError(error: unknown, routeSegments: readonly string[]): void {
    if (!store.getState().prefs.crashReports) return;
    const isAccepted = crashReporter.sendReport(buildCrashReport(error, routeSegments, device));
    if (isAccepted) recordChannelUse('crashReports');
  }

  applyPrefs(savedPrefs);
  return store;
}
