import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { countRemainingInvoices, formatQuota } from '@/domain/quota';
import { usePlanStatus } from '@/hooks/billing/usePlanStatus';
import { useQuota } from '@/hooks/useQuota';

/** The last line of the balance card. */
export function PlanLine(): ReactElement {
  const planStatus = usePlanStatus();
  const quota = useQuota();

  return (
    <View className="mx-4 min-h-11 flex-row items-center gap-1.5 border-t border-hero-border">
      {planStatus === 'pro' && (
        <>
          <Icon name="star" size={14} tone="accent" />
          <Text variant="caption" tone="on-hero" className="flex-1 py-2">
            Pro · Unlimited invoices
          </Text>
        </>
      )}
      {quota && (
        <>
          {countRemainingInvoices(quota) === 0 && (
            <Icon name="alert-circle" size={16} tone="accent" />
          )}
          <Text variant="caption" tone="on-hero" className="flex-1 py-2">
            {formatQuota(quota)}
          </Text>
          <TextButton
            label={planStatus === 'lapsed' ? 'Renew Pro' : 'Go Pro'}
            size="small"
            tone="accent"
            onPress={() => router.navigate('/upgrade')}
          />
        </>
      )}
    </View>
  );
}
