import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { summarizeSharing } from '@/domain/privacy/privacySummaries';
import { usePrivacyConditions } from '@/hooks/privacy/usePrivacyConditions';

export function PrivacySettingsRow(): ReactElement {
  const conditions = usePrivacyConditions();
  const sharingPrefix = conditions ? `${summarizeSharing(conditions)} · ` : '';

  return (
    <ListRow
      icon="shield-checkmark-outline"
      title="Privacy"
      subtitle={`${sharingPrefix}Export or delete data`}
      onPress={() => router.navigate('/privacy')}
    />
  );
}
