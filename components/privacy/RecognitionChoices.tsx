import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLanguageDownload } from '@/hooks/privacy/useLanguageDownload';
import { usePrivacyPrefs } from '@/hooks/usePrivacyPrefs';
import { useSpeechCapability } from '@/hooks/useSpeechCapability';

import { ActionCard } from './ActionCard';

export function RecognitionChoices(): ReactElement {
  const { prefs, updatePrefs } = usePrivacyPrefs();
  const capability = useSpeechCapability().data;
  const { mutate: downloadLanguage, isPending } = useLanguageDownload();

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Online recognition"
          subtitle="Used only when this phone can’t promise to recognize speech by itself."
          value={prefs.onlineSpeechConsent === 'granted'}
          onValueChange={(isGranted) =>
            void updatePrefs({ onlineSpeechConsent: isGranted ? 'granted' : 'declined' })
          }
        />
      </RowGroup>
      {capability?.canDownloadLanguage && (
        <ActionCard
          icon="cloud-download-outline"
          title="Keep your voice on this phone"
          description="Download English once, and this phone recognizes it by itself, even with no signal."
        >
          <Button label="Download English" loading={isPending} onPress={downloadLanguage} />
        </ActionCard>
      )}
    </>
  );
}
