import type { ReactElement } from 'react';

import { PrivacySettingsRow } from '@/components/privacy/PrivacySettingsRow';
import { SyncSettingsRow } from '@/components/sync/SyncSettingsRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/RuntimeContext';

import { BusinessRows } from './BusinessRows';
import { PlanRows } from './PlanRows';

export function SettingsScreen(): ReactElement {
  const { appVersion } = useServices().device;

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollBody>
        <SectionHeader title="Your business" />
        <BusinessRows />
        <SectionHeader title="Your data" />
        <RowGroup>
          <PrivacySettingsRow />
          <SyncSettingsRow />
        </RowGroup>
        <SectionHeader title="Your plan" />
        <PlanRows />
        <Text variant="caption" tone="muted" className="text-center">
          Saybill {appVersion}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
