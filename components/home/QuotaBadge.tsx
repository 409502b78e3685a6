import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { countRemainingInvoices, formatQuota } from '@/domain/quota';
import { useIsPro } from '@/hooks/useEntitlement';
import { useQuota } from '@/hooks/useQuota';

/** The plan in the header, while there are no documents and therefore no balance card. */
export function QuotaBadge(): ReactElement | null {
  const isPro = useIsPro();
  const quota = useQuota();

  if (isPro) return <Chip label="Pro" icon="star" tone="accent" size="large" />;
  if (!quota) return null;

  return (
    <Pressable
      role="button"
      accessibilityHint="Shows Saybill Pro"
      onPress={() => router.navigate('/upgrade')}
      className="min-h-11 shrink justify-center active:opacity-70"
    >
      <Chip
        label={formatQuota(quota)}
        tone={countRemainingInvoices(quota) > 0 ? 'neutral' : 'accent'}
        size="large"
      />
    </Pressable>
  );
}
