import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { useUpgradeFlow } from '@/hooks/billing/useUpgradeFlow';
import { useIsPro } from '@/hooks/useEntitlement';

import { ProBenefits } from './ProBenefits';
import { UpgradeActions } from './UpgradeActions';
import { UpgradeHero } from './UpgradeHero';

/** In a shorter window, or with larger text, pinned actions would leave no room for the content. */
const MIN_HEIGHT_FOR_PINNED_ACTIONS = 640;

export function UpgradeScreen(): ReactElement {
  const isPro = useIsPro();
  const { reason, finishUpgrade } = useUpgradeFlow();
  const { height, fontScale } = useWindowDimensions();
  const areActionsPinned = isPro || height / fontScale >= MIN_HEIGHT_FOR_PINNED_ACTIONS;

  const actions = isPro ? (
    <Button label="Done" onPress={finishUpgrade} />
  ) : (
    <UpgradeActions onAdReward={reason === 'quota' ? finishUpgrade : undefined} />
  );

  return (
    <Screen>
      <StackHeader left="close" />
      <ScrollBody>
        <UpgradeHero reason={reason} />
        {!areActionsPinned && actions}
        <ProBenefits />
      </ScrollBody>
      {areActionsPinned && <BottomBar variant="plain">{actions}</BottomBar>}
    </Screen>
  );
}
