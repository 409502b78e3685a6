import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BrandingSettingsRow } from '@/components/branding/BrandingSettingsRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRegion } from '@/context/RuntimeContext';
import type { BusinessProfile } from '@/domain/businessProfile';
import { formatPercent } from '@/domain/decimal';
import { formatNetTerms } from '@/domain/paymentTerms';
import { useProfile } from '@/hooks/useProfile';

function formatDefaultsSummary(
  { currency, defaultTaxRate, defaultDueDays }: BusinessProfile,
  locale: string,
): string {
  const taxText = defaultTaxRate > 0 ? `${formatPercent(defaultTaxRate, locale)} tax` : 'No tax';
  return [currency, taxText, formatNetTerms(defaultDueDays)].join(' · ');
}

export function BusinessRows(): ReactElement {
  const profile = useProfile();
  const { locale } = useRegion();

  return (
    <RowGroup>
      <ListRow
        icon="storefront-outline"
        title="Business profile"
        subtitle={profile.name || 'Add your name and contact details'}
        numberOfLines={2}
        onPress={() => router.navigate('/profile')}
      />
      <ListRow
        icon="receipt-outline"
        title="Defaults and numbering"
        subtitle={formatDefaultsSummary(profile, locale)}
        onPress={() => router.navigate('/defaults')}
      />
      <BrandingSettingsRow />
    </RowGroup>
  );
}
