import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useRegion } from '@/context/RuntimeContext';
import type { ClientSummary } from '@/domain/clientList';
import type { CurrencyBalance } from '@/domain/documentList';
import { formatCount } from '@/domain/formatCount';
import { formatMoney } from '@/domain/money';

export function ClientSummaryRow({ client }: { client: ClientSummary }): ReactElement {
  const { locale } = useRegion();
  const { id, name, archived, documentCount, balances } = client;

  function renderBalance({ currency, unpaidMinor, overdueMinor }: CurrencyBalance): ReactNode {
    return (
      <Fragment key={currency}>
        {unpaidMinor > overdueMinor &&
          ` · ${formatMoney(unpaidMinor, currency, locale)}\u00A0unpaid`}
        {overdueMinor > 0 && (
          <>
            {' · '}
            <Text variant="captionStrong" tone="danger">
              {formatMoney(overdueMinor, currency, locale)}&nbsp;overdue
            </Text>
          </>
        )}
      </Fragment>
    );
  }

  return (
    <ListRow
      leading={<IconTile initialsOf={name} />}
      title={name}
      subtitle={
        <>
          {documentCount > 0 ? formatCount(documentCount, 'document') : 'No documents yet'}
          {balances.map(renderBalance)}
        </>
      }
      showChevron={!archived}
      onPress={() => router.navigate(`/clients/${id}`)}
    />
  );
}
