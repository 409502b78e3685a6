import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { ProLockChip } from '@/components/upgrade/ProLockChip';
import type { PlanStatus } from '@/domain/plan';
import { usePlanStatus } from '@/hooks/billing/usePlanStatus';

const SUBTITLES: Record<PlanStatus, string | undefined> = {
  free: undefined,
  pro: 'Your logo and color on every PDF',
  lapsed: 'Kept for when you renew',
};

export function BrandingSettingsRow(): ReactElement {
  const planStatus = usePlanStatus();
  const isLocked = planStatus !== 'pro';

  return (
    <ListRow
      icon="color-palette-outline"
      title="Branding and logo"
      subtitle={SUBTITLES[planStatus]}
      trailing={isLocked && <ProLockChip />}
      onPress={() => router.navigate(isLocked ? '/upgrade?reason=branding' : '/branding')}
    />
  );
}
