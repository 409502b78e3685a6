import { type ReactElement, useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { type DictationStore, isVoiceBlocked, selectIsListening } from '@/store/dictationStore';

import { MicRing } from './MicRing';

const LEVEL_TRANSITION_MS = 140;

const APPEARANCES = {
  idle: { icon: 'mic', iconScale: 0.44, tone: 'on-accent', className: 'bg-accent' },
  listening: { icon: 'stop', iconScale: 0.38, tone: 'on-accent', className: 'bg-accent' },
  blocked: { icon: 'mic-off', iconScale: 0.44, tone: 'default', className: 'bg-surface-muted' },
} as const;

interface MicButtonProps {
  dictation: DictationStore;
  /** The rings extend past it by up to a quarter on each side. */
  diameter: number;
}

export function MicButton({ dictation, diameter }: MicButtonProps): ReactElement {
  const { startListening, stopListening } = dictation.getState();
  const isListening = useStore(dictation, selectIsListening);
  const isBlocked = useStore(dictation, (state) => isVoiceBlocked(state.problem));
  const isMotionReduced = useReducedMotion();
  const level = useSharedValue(0);

  // The level changes ten times a second, so it bypasses rendering.
  useEffect(() => {
    if (isMotionReduced) return undefined;
    return dictation.subscribe((state) =>
      level.set(withTiming(state.level, { duration: LEVEL_TRANSITION_MS })),
    );
  }, [dictation, isMotionReduced, level]);

  const inactiveAppearance = isBlocked ? APPEARANCES.blocked : APPEARANCES.idle;
  const { icon, iconScale, tone, className } = isListening
    ? APPEARANCES.listening
    : inactiveAppearance;

  return (
    <View style={{ width: diameter, height: diameter }}>
      {isListening && (
        <>
          <MicRing level={level} minScale={1.24} maxScale={1.5} className="bg-accent/20" />
          <MicRing level={level} minScale={1.12} maxScale={1.25} className="bg-accent/35" />
        </>
      )}
      <Pressable
        role="button"
        aria-label={isListening ? 'Stop listening' : 'Start listening'}
        onPress={() => void (isListening ? stopListening() : startListening())}
        className={`flex-1 items-center justify-center rounded-full active:opacity-75 ${className}`}
      >
        <Icon name={icon} size={Math.round(diameter * iconScale)} tone={tone} />
      </Pressable>
    </View>
  );
}
