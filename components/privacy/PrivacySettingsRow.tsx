import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';

export function PrivacySettingsRow(): ReactElement {
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title="Privacy"
      subtitle="Export or delete data"
      onPress={() => router.push('/privacy')}
    />
  );
}
