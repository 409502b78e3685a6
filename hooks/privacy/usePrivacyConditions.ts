import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import type { PrivacyConditions } from '@/domain/privacy/channels';
import { useIsPro } from '@/hooks/useEntitlement';
import { useSpeechCapability } from '@/hooks/useSpeechCapability';
import { useSyncSummary } from '@/hooks/useSyncSummary';

/** Returns undefined until the sync state has loaded, so that no screen has to guess it. */
export function usePrivacyConditions(): PrivacyConditions | undefined {
  const { privacyStore, services } = useRuntime();
  const { prefs, channelUsage } = useStore(privacyStore);
  const isPro = useIsPro();
  const speechMode = useSpeechCapability().data?.mode;
  const sync = useSyncSummary();
  if (!sync) return undefined;
  return {
    prefs,
    channelUsage,
    isPro,
    speechMode,
    sync,
    hasCrashVendor: services.crashReporter.hasVendor,
    hasAdVendor: services.ads.hasVendor,
  };
}
