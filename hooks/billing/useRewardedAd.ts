import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/context/RuntimeContext';
import { addBonusRun } from '@/db/quota';
import { useRecordChannelUse } from '@/hooks/useRecordChannelUse';

interface RewardedAd {
  isLoaded: boolean;
  isShowing: boolean;
  showAd: () => void;
}

/**
 * Requests an ad on mount, so mount it only for a free user. After an ad it requests the next one,
 * unless it calls `onReward`. Once unmounted it does neither, but still saves the bonus run.
 */
export function useRewardedAd(onReward?: () => void): RewardedAd {
  const { database, services } = useRuntime();
  const { ads } = services;
  const recordChannelUse = useRecordChannelUse();
  const subscribe = useCallback((listener: () => void) => ads.onLoaded(listener), [ads]);
  const isLoaded = useSyncExternalStore(subscribe, () => ads.isLoaded());

  const { mutate: collectReward, isPending: isShowing } = useMutation({
    mutationFn: async (playback: Promise<{ completed: boolean }>) => {
      const { completed } = await playback;
      if (completed) await database.write((session) => addBonusRun(session, new Date()));
      return completed;
    },
    onSuccess: (isRewarded) => {
      if (isRewarded) showToast('1 bonus invoice added for this month');
      else showToast('Watch the whole ad to get the bonus invoice', { tone: 'info' });
    },
    onError: () => showToast('Could not add the bonus invoice, try again', { tone: 'error' }),
  });

  const loadAd = useCallback(() => {
    if (!ads.isLoaded() && ads.load()) recordChannelUse('ads');
  }, [ads, recordChannelUse]);
  useEffect(loadAd, [loadAd]);

  function showAd(): void {
    // `show` consumes the ad synchronously, so the second press of a double tap stops here.
    if (!ads.isLoaded()) return;
    collectReward(ads.show(), {
      onSettled: (isRewarded) => {
        if (isRewarded && onReward) onReward();
        else loadAd();
      },
    });
  }

  return { isLoaded, isShowing, showAd };
}
