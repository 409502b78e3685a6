import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { useRegion } from '@/context/RuntimeContext';
import type { CurrencyBalance } from '@/domain/documentList';
import { formatMoney } from '@/domain/money';
import { useProfile } from '@/hooks/useProfile';

import { BalanceButton } from './BalanceButton';
import { type BalanceSelection, formatBalanceLabel } from './listFilter';
import { PlanLine } from './PlanLine';

interface BalanceCardProps {
  balances: CurrencyBalance[];
  selection: BalanceSelection | null;
  onSelect: (selection: BalanceSelection | null) => void;
}

/** Returns at least one row, with the default currency first. */
function buildBalanceRows(balances: CurrencyBalance[], defaultCurrency: string): CurrencyBalance[] {
  if (balances.length === 0)
    return [{ currency: defaultCurrency, unpaidMinor: 0, overdueMinor: 0 }];
  return sortBy(balances, [({ currency }) => currency !== defaultCurrency, 'currency']);
}

export function BalanceCard({ balances, selection, onSelect }: BalanceCardProps): ReactElement {
  const { locale } = useRegion();
  const rows = buildBalanceRows(balances, useProfile().currency);

  function renderBalance(target: BalanceSelection, amountMinor: number): ReactElement {
    const isSelected =
      selection?.balance === target.balance && selection.currency === target.currency;
    return (
      <BalanceButton
        label={formatBalanceLabel(target, rows.length)}
        amount={formatMoney(amountMinor, target.currency, locale)}
        isLarge={target.currency === rows[0]?.currency}
        isHighlighted={target.balance === 'overdue' && amountMinor > 0}
        isSelected={isSelected}
        onPress={() => onSelect(isSelected ? null : target)}
      />
    );
  }

  return (
    <HeroCard>
      <View className="p-2">
        {rows.map(({ currency, unpaidMinor, overdueMinor }) => (
          <View key={currency} className="flex-row flex-wrap">
            {renderBalance({ balance: 'unpaid', currency }, unpaidMinor)}
            {renderBalance({ balance: 'overdue', currency }, overdueMinor)}
          </View>
        ))}
      </View>
      <PlanLine />
    </HeroCard>
  );
}
