import type { ComponentProps, ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Client } from '@/domain/client';

import { getContactDetail } from './getContactDetail';

type RowProps = Pick<ComponentProps<typeof ListRow>, 'onPress' | 'selected' | 'trailing'>;

/** A client with one contact detail, which tells two clients of the same name apart. */
export function ClientContactRow({
  client,
  ...rowProps
}: RowProps & { client: Client }): ReactElement {
  return (
    <ListRow
      leading={<IconTile initialsOf={client.name} />}
      title={client.name}
      subtitle={getContactDetail(client)}
      numberOfLines={2}
      {...rowProps}
    />
  );
}
