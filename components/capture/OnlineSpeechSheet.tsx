import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/RuntimeContext';
import { usePrivacyPrefs } from '@/hooks/usePrivacyPrefs';
import { useSpeechCapability } from '@/hooks/useSpeechCapability';
import type { DictationStore } from '@/store/dictationStore';

/** Asks for consent before any audio can leave the phone. Closing it leaves the question open. */
export function OnlineSpeechSheet({ dictation }: { dictation: DictationStore }): ReactElement {
  const { startListening, setIsAskingConsent } = dictation.getState();
  const isAskingConsent = useStore(dictation, (state) => state.isAskingConsent);
  const { updatePrefs } = usePrivacyPrefs();
  const canDownloadLanguage = useSpeechCapability().data?.canDownloadLanguage;
  const recipient =
    useServices().device.osName === 'ios' ? 'Apple' : 'Google or your phone’s maker';

  async function handleAnswer(onlineSpeechConsent: 'granted' | 'declined'): Promise<void> {
    setIsAskingConsent(false);
    // After a refusal, this attempt ends in the notice that explains why voice is off.
    if (await updatePrefs({ onlineSpeechConsent })) await startListening();
  }

  function handleDownloadPress(): void {
    setIsAskingConsent(false);
    router.navigate('/privacy/voice');
  }

  return (
    <Sheet
      visible={isAskingConsent}
      title="Use online recognition?"
      onClose={() => setIsAskingConsent(false)}
      footer={
        <>
          <Button label="Allow and listen" icon="mic" onPress={() => handleAnswer('granted')} />
          <Button
            label="No, I’ll type"
            variant="secondary"
            onPress={() => handleAnswer('declined')}
          />
        </>
      }
    >
      <Text tone="muted">This phone may need the internet to turn your speech into text.</Text>
      <RowGroup>
        <ListRow
          icon="cloud-upload-outline"
          title="Your voice may leave this phone"
          subtitle={`It can go to ${recipient} while the mic is on, names and prices included.`}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Saybill keeps no recording"
          subtitle="Change your mind any time in Settings, under Privacy."
        />
        {canDownloadLanguage && (
          <ListRow
            icon="download-outline"
            title="Keep it on this phone instead"
            subtitle="Download English for offline use."
            onPress={handleDownloadPress}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
