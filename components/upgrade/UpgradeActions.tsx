import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { usePurchase } from '@/hooks/billing/usePurchase';
import { useRestorePurchase } from '@/hooks/billing/useRestorePurchase';
import { useRewardedAd } from '@/hooks/billing/useRewardedAd';

import { ProductOffer } from './ProductOffer';
import { RestoreResultSheet } from './RestoreResultSheet';

/** Mounting this requests an ad, so it is never rendered for a Pro user. */
export function UpgradeActions({ onAdReward }: { onAdReward?: () => void }): ReactElement {
  const purchase = usePurchase();
  const { restorePurchase, isRestoring, result, clearResult } = useRestorePurchase();
  const ad = useRewardedAd(onAdReward);
  const isBusy = purchase.isPurchasing || isRestoring || ad.isShowing;

  return (
    <>
      {/* Above the offer, so that an ad that loads late moves no button under the user's thumb. */}
      {ad.isLoaded && (
        <Button
          label="Watch ad for +1 invoice"
          icon="play-circle-outline"
          variant="secondary"
          disabled={isBusy}
          onPress={ad.showAd}
        />
      )}
      <ProductOffer purchase={purchase} disabled={isRestoring || ad.isShowing} />
      <View className="-my-2 flex-row flex-wrap justify-center gap-x-8">
        <TextButton
          label={isRestoring ? 'Restoring…' : 'Restore purchase'}
          disabled={isBusy}
          onPress={restorePurchase}
        />
        <TextButton
          label="Privacy notice"
          disabled={isBusy}
          onPress={() => router.navigate('/privacy/notice')}
        />
      </View>
      {/* A restored purchase replaces these actions with the Pro state, and needs no sheet. */}
      <RestoreResultSheet result={result === 'found' ? null : result} onClose={clearResult} />
    </>
  );
}
