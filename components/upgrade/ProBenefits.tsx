import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

export function ProBenefits(): ReactElement {
  return (
    <RowGroup>
      <ListRow icon="infinite-outline" title="Unlimited invoices, no ads" />
      <ListRow icon="color-palette-outline" title="Your logo and color on PDFs" />
      <ListRow
        icon="cloud-done-outline"
        title="Cloud sync"
        subtitle="For as long as the app stays installed. It doesn’t bring documents back after a reinstall or on a new phone."
      />
    </RowGroup>
  );
}
