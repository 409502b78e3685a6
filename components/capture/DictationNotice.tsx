import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/RuntimeContext';
import type { DictationProblem, DictationStore } from '@/store/dictationStore';

/** Says why listening did not start or ended early, with a recovery action. */
export function DictationNotice({ dictation }: { dictation: DictationStore }): ReactElement | null {
  const { speech } = useServices();
  const { startListening, setIsAskingConsent } = dictation.getState();
  const problem = useStore(dictation, (state) => state.problem);

  function handleOpenSettings(): void {
    speech
      .openSystemSettings()
      .catch(() => showToast('Allow the microphone in your phone’s Settings', { tone: 'error' }));
  }

  const notices: Record<DictationProblem, ComponentProps<typeof Banner>> = {
    permissionDenied: {
      icon: 'mic-off-outline',
      title: 'Voice needs microphone access',
      message: 'You can still type the job below.',
      action: { label: 'Open Settings', onPress: handleOpenSettings },
    },
    consentDeclined: {
      icon: 'mic-off-outline',
      title: 'Voice needs online recognition',
      message: 'You said no, so type the job below.',
      action: { label: 'Change my choice', onPress: () => setIsAskingConsent(true) },
    },
    unavailable: {
      icon: 'cloud-offline-outline',
      title: 'Voice isn’t available right now',
      message: 'Your phone may be offline, or have dictation turned off. Type the job below.',
    },
    nothingHeard: {
      icon: 'ear-outline',
      title: 'Nothing was heard',
      message: 'Hold the phone closer, or type below.',
      action: { label: 'Try again', onPress: startListening },
    },
    interrupted: {
      icon: 'pause-outline',
      title: 'Listening was interrupted',
      message: 'Everything heard so far is kept.',
      action: { label: 'Keep talking', onPress: startListening },
    },
  };

  return problem && <Banner tone="warning" {...notices[problem]} />;
}
