import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { PrivacyConditions } from '@/domain/privacy/channels';
import {
  describeAdChoice,
  describeCrashReportChoice,
  describeRecognition,
} from '@/domain/privacy/privacySummaries';
import { usePrivacyPrefs } from '@/hooks/usePrivacyPrefs';

export function SharingRows({ conditions }: { conditions: PrivacyConditions }): ReactElement {
  const { prefs, updatePrefs } = usePrivacyPrefs();

  return (
    <RowGroup>
      <SwitchRow
        title="Crash reports"
        subtitle={describeCrashReportChoice(conditions)}
        value={prefs.crashReports}
        onValueChange={(crashReports) => void updatePrefs({ crashReports })}
        action={{ label: 'See a report', onPress: () => router.navigate('/privacy/report') }}
      />
      <SwitchRow
        title="Personalized ads"
        subtitle={describeAdChoice(conditions)}
        value={prefs.personalizedAds}
        onValueChange={(personalizedAds) => void updatePrefs({ personalizedAds })}
      />
      <ListRow
        title="Your voice"
        subtitle={`${describeRecognition(conditions).title}. Saybill keeps no recording.`}
        onPress={() => router.navigate('/privacy/voice')}
      />
    </RowGroup>
  );
}
