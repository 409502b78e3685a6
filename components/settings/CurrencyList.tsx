import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowList } from '@/components/ui/RowList';
import { SearchField } from '@/components/ui/SearchField';
import { useRegion } from '@/context/RuntimeContext';
import type { Currency } from '@/domain/currency';
import { searchCurrencies } from '@/domain/currencySearch';
import { scaleToInteger } from '@/domain/decimal';
import { formatMoney } from '@/domain/money';

const EXAMPLE_AMOUNT = 1_250;

function formatExample({ code, decimals }: Currency, locale: string): string {
  return `${code} · ${formatMoney(scaleToInteger(EXAMPLE_AMOUNT, decimals), code, locale)}`;
}

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

export function CurrencyList({ selectedCode, onSelect }: CurrencyListProps): ReactElement {
  const { locale } = useRegion();
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, selectedCode);
  const listRef = useRef<FlashListRef<Currency>>(null);

  function handleQueryChange(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <SearchField label="Search by name or code" value={query} onChangeText={handleQueryChange} />
      <RowList
        ref={listRef}
        data={currencies}
        keyExtractor={({ code }) => code}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No currency found"
            message="Try its name or its three-letter code, like Euro or EUR."
          />
        }
        renderRow={(currency) => (
          <ListRow
            title={currency.name}
            subtitle={formatExample(currency, locale)}
            selected={currency.code === selectedCode}
            onPress={() => onSelect(currency.code)}
          />
        )}
      />
    </>
  );
}
