import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

export function ProBenefits(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon="infinite-outline"
        title="Unlimited invoices"
        subtitle="No monthly limit and no ads"
      />
      <ListRow
        icon="color-palette-outline"
        title="Your logo and color on PDFs"
        subtitle="On every invoice and estimate"
      />
      <ListRow
        icon="cloud-done-outline"
        title="Cloud sync"
        subtitle="For as long as the app stays installed"
      />
    </RowGroup>
  );
}
