import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { usePlanStatus } from '@/hooks/billing/usePlanStatus';

import { AccentColorCard } from './AccentColorCard';
import { HeaderPreview } from './HeaderPreview';
import { LogoCard } from './LogoCard';

const LOCKED_MESSAGES = {
  free: 'Put your logo and your color on every invoice and estimate.',
  lapsed: 'Pro has ended, so PDFs print without your logo and color. Renew to get them back.',
};

export function BrandingScreen(): ReactElement {
  const planStatus = usePlanStatus();

  return (
    <Screen>
      <StackHeader title="Branding and logo" />
      <ScrollBody>
        {planStatus === 'pro' ? (
          <>
            <HeaderPreview />
            <SectionHeader title="Logo" />
            <LogoCard />
            <SectionHeader title="Color" />
            <AccentColorCard />
          </>
        ) : (
          <EmptyState
            icon="lock-closed"
            tone="accent"
            title="Branding comes with Pro"
            message={LOCKED_MESSAGES[planStatus]}
            action={{
              label: planStatus === 'lapsed' ? 'Renew Pro' : 'Upgrade to Pro',
              onPress: () => router.navigate('/upgrade?reason=branding'),
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
