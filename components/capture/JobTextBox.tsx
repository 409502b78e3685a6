import { type ReactElement, useRef, useState } from 'react';
import { Pressable, ScrollView, type TextStyle, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { type DictationStore, selectIsListening } from '@/store/dictationStore';

const PLACEHOLDER = 'What did you do, and what did it cost?';
/** Shared by the transcript and the input, so that no word moves when one replaces the other. */
const TEXT_STYLE: TextStyle = { fontSize: 17, lineHeight: 26 };

interface JobTextBoxProps {
  dictation: DictationStore;
  error: string | null;
}

/** The live transcript while listening, and an input with the same text otherwise. */
export function JobTextBox({ dictation, error }: JobTextBoxProps): ReactElement {
  const { setText, cancelListening } = dictation.getState();
  const text = useStore(dictation, (state) => state.text);
  const interimIndex = useStore(dictation, (state) => state.text.length - state.interimLength);
  const isListening = useStore(dictation, selectIsListening);
  const transcriptRef = useRef<ScrollView>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isEditRequested, setIsEditRequested] = useState(false);
  useAnnouncement(error ?? undefined);

  // The input gets no blur event when the transcript replaces it.
  if (isListening && isFocused) setIsFocused(false);

  function handleTranscriptPress(): void {
    setIsEditRequested(true);
    void cancelListening();
  }

  function handleFocus(): void {
    setIsEditRequested(false);
    setIsFocused(true);
  }

  const isActive = isListening || isFocused;
  const validBorderClassName = isActive ? 'border-primary' : 'border-border-strong';

  return (
    <View className="gap-1">
      <View
        className={`overflow-hidden rounded-card bg-surface ${isActive ? 'border-2 p-0' : 'border p-px'} ${error ? 'border-danger' : validBorderClassName}`}
      >
        {isListening ? (
          <ScrollView
            ref={transcriptRef}
            nestedScrollEnabled
            // Exactly three lines tall, so that scrolling never cuts through one.
            className="my-3.5 h-[78px]"
            onContentSizeChange={() => transcriptRef.current?.scrollToEnd()}
          >
            <Pressable
              role="button"
              accessibilityHint="Stops listening, so that you can edit the text"
              onPress={handleTranscriptPress}
              className="min-h-[78px] px-4 active:opacity-70"
            >
              <Text variant="field" tone={text ? 'default' : 'placeholder'} style={TEXT_STYLE}>
                {text ? text.slice(0, interimIndex) : PLACEHOLDER}
                <Text variant="field" tone="muted" style={TEXT_STYLE}>
                  {text.slice(interimIndex)}
                </Text>
              </Text>
            </Pressable>
          </ScrollView>
        ) : (
          <TextInput
            aria-label="Job description"
            accessibilityHint={error ?? undefined}
            placeholder={PLACEHOLDER}
            multiline
            autoFocus={isEditRequested}
            autoComplete="off"
            value={text}
            onChangeText={setText}
            onFocus={handleFocus}
            onBlur={() => setIsFocused(false)}
            className="max-h-[184px] min-h-[106px] px-4 py-3.5"
            style={TEXT_STYLE}
          />
        )}
      </View>
      {error !== null && (
        <Text role="alert" variant="caption" tone="danger" className="px-1">
          {error}
        </Text>
      )}
    </View>
  );
}
