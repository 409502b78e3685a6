import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { RestoreResultSheet } from '@/components/upgrade/RestoreResultSheet';
import { useRegion } from '@/context/RuntimeContext';
import { formatProPeriod, type PlanStatus } from '@/domain/plan';
import { formatQuota } from '@/domain/quota';
import { usePlanStatus } from '@/hooks/billing/usePlanStatus';
import { useRestorePurchase } from '@/hooks/billing/useRestorePurchase';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useQuota } from '@/hooks/useQuota';
import { useThemeColors } from '@/theme/useThemeColors';

const PLAN_TITLES: Record<PlanStatus, string> = {
  free: 'Upgrade to Pro',
  pro: 'Saybill Pro',
  lapsed: 'Renew Pro',
};

export function PlanRows(): ReactElement {
  const colors = useThemeColors();
  const { locale } = useRegion();
  const planStatus = usePlanStatus();
  const entitlement = useEntitlement();
  const quota = useQuota();
  const { restorePurchase, isRestoring, result, clearResult } = useRestorePurchase();

  return (
    <>
      <RowGroup>
        <ListRow
          title={PLAN_TITLES[planStatus]}
          subtitle={
            planStatus === 'pro'
              ? formatProPeriod(entitlement, locale)
              : quota && formatQuota(quota)
          }
          icon="star"
          iconTone="accent"
          onPress={() => router.navigate('/upgrade')}
        />
        <ListRow
          icon="refresh-outline"
          title="Restore purchase"
          subtitle="Brings back Pro, but not the documents from an earlier install."
          trailing={
            isRestoring && <ActivityIndicator aria-label="Restoring" color={colors.primary} />
          }
          showChevron={false}
          disabled={isRestoring}
          onPress={restorePurchase}
        />
      </RowGroup>
      <RestoreResultSheet result={result} onClose={clearResult} />
    </>
  );
}
