import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import {
  type DictationState,
  type DictationStore,
  isVoiceBlocked,
  selectIsListening,
} from '@/store/dictationStore';

import { MicButton } from './MicButton';

const COMPACT_DIAMETER = 52;
const MAX_DIAMETER = 104;
const DIAMETER_PER_WINDOW_HEIGHT = 0.12;
// The window heights, at a font scale of 1, from which a large microphone fits below the content.
const MIN_HEIGHT_WITH_EXAMPLES = 620;
const MIN_HEIGHT_WITH_LIVE_DRAFT = 780;

interface DictationControlsProps {
  dictation: DictationStore;
  /** Always puts a small microphone beside `children`. */
  isCompact?: boolean;
  /** The primary button. */
  children: ReactNode;
}

function getCaption({ listeningMode, problem }: DictationState): string {
  if (listeningMode === 'onDevice') return 'Listening. Your voice stays on this phone.';
  if (listeningMode === 'online') return 'Listening with your phone’s online recognition.';
  return isVoiceBlocked(problem)
    ? 'Voice is off. Typing works the same way.'
    : 'Tap and say the job';
}

export function DictationControls({
  dictation,
  isCompact = false,
  children,
}: DictationControlsProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isListening = useStore(dictation, selectIsListening);
  const hasText = useStore(dictation, (state) => state.text !== '');
  const captionText = useStore(dictation, getCaption);
  const caption = (
    <Text variant="caption" tone="muted" className="text-center">
      {captionText}
    </Text>
  );

  const scaledHeight = height / fontScale;
  const fitsLargeButton = hasText
    ? isListening && scaledHeight >= MIN_HEIGHT_WITH_LIVE_DRAFT
    : scaledHeight >= MIN_HEIGHT_WITH_EXAMPLES;

  if (isCompact || isKeyboardVisible || !fitsLargeButton) {
    return (
      <>
        {isListening && caption}
        <View className="flex-row items-center gap-4">
          <MicButton dictation={dictation} diameter={COMPACT_DIAMETER} />
          <View className="flex-1">{children}</View>
        </View>
      </>
    );
  }

  const diameter = Math.min(MAX_DIAMETER, Math.round(height * DIAMETER_PER_WINDOW_HEIGHT));
  return (
    <>
      <View className="-my-2 items-center" style={{ paddingVertical: diameter / 4 }}>
        <MicButton dictation={dictation} diameter={diameter} />
      </View>
      {caption}
      {children}
    </>
  );
}
