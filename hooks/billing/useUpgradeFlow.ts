import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { z } from 'zod';

import { navigateBack } from '@/components/ui/navigateBack';
import { showToast } from '@/components/ui/showToast';
import { useIsPro } from '@/hooks/useEntitlement';

const reasonSchema = z.enum(['quota', 'branding', 'sync']).nullable().catch(null);

/** What the user was trying to do; null if they opened Upgrade themselves. */
export type UpgradeReason = z.infer<typeof reasonSchema>;

function resumeTask(reason: UpgradeReason): void {
  if (reason === 'branding') router.dismissTo('/branding');
  else if (reason === 'sync') router.dismissTo('/sync');
  else navigateBack();
}

/** Returns to the task that opened Upgrade when Pro starts, by a purchase, restore or re-check. */
export function useUpgradeFlow(): { reason: UpgradeReason; finishUpgrade: () => void } {
  const reason = reasonSchema.parse(useLocalSearchParams().reason);
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const wasProRef = useRef(isPro);

  useEffect(() => {
    if (!isFocused) return;
    if (isPro && !wasProRef.current) {
      showToast('Welcome to Saybill Pro');
      if (reason) resumeTask(reason);
    }
    wasProRef.current = isPro;
  }, [isFocused, isPro, reason]);

  return { reason, finishUpgrade: () => resumeTask(reason) };
}
