import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatBalanceLabel } from '@/components/home/listFilter';
import { Chip } from '@/components/ui/Chip';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useRegion } from '@/context/RuntimeContext';
import type { ClientSummary } from '@/domain/clientList';
import type { BalanceFilter } from '@/domain/documentList';
import { formatMoney } from '@/domain/money';

export function ClientCard({ client }: { client: ClientSummary }): ReactElement {
  const { locale } = useRegion();
  const { name, archived, balances } = client;

  function renderAmount(
    balance: BalanceFilter,
    amountMinor: number,
    currency: string,
  ): ReactElement {
    const label = formatBalanceLabel({ balance, currency }, balances.length);
    const amount = formatMoney(amountMinor, currency, locale);
    return (
      <View
        accessible
        aria-label={`${label}: ${amount}`}
        className="min-w-[49%] max-w-full grow pr-2"
      >
        <Text variant="caption" tone="on-hero-muted">
          {label}
        </Text>
        <Text
          variant="amount"
          tone={balance === 'overdue' && amountMinor > 0 ? 'accent' : 'on-hero'}
        >
          {amount}
        </Text>
      </View>
    );
  }

  return (
    <HeroCard className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile initialsOf={name} tone="accent" />
        <View className="flex-1">
          <Text role="heading" variant="heading" tone="on-hero">
            {name}
          </Text>
          {balances.length === 0 && (
            <Text variant="caption" tone="on-hero-muted">
              Nothing unpaid
            </Text>
          )}
        </View>
        {archived && <Chip label="Archived" icon="archive-outline" />}
      </View>
      {balances.map(({ currency, unpaidMinor, overdueMinor }) => (
        <View
          key={currency}
          className="flex-row flex-wrap gap-y-2 border-t border-hero-border pt-3"
        >
          {renderAmount('unpaid', unpaidMinor, currency)}
          {renderAmount('overdue', overdueMinor, currency)}
        </View>
      ))}
    </HeroCard>
  );
}
