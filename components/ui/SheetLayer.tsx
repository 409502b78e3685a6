import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { type SheetContentProps, SheetPanel } from './SheetPanel';
import { SheetToast } from './SheetToast';
import { useSheetMotion } from './useSheetMotion';

/** The strip of backdrop that stays visible above a full-height sheet. */
const TOP_MARGIN = 24;

interface SheetLayerProps extends SheetContentProps {
  /** False during the exit transition. */
  isOpen: boolean;
  onClose: () => void;
}

/** The backdrop and the sliding panel of a mounted Sheet. */
export function SheetLayer({ isOpen, onClose, ...contentProps }: SheetLayerProps): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const { backdropStyle, panelStyle, dragGesture, handlePanelLayout } = useSheetMotion(
    isOpen,
    onClose,
  );

  return (
    <Overlay onRequestClose={onClose}>
      <View
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        className="flex-1 justify-end overflow-hidden"
        style={{ paddingTop: topInset + TOP_MARGIN, pointerEvents: isOpen ? 'auto' : 'none' }}
      >
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Pressable
            role="button"
            aria-label="Close sheet"
            onPress={() => onClose()}
            // Without this, VoiceOver taps the center of the backdrop, which the panel can cover.
            onAccessibilityTap={() => onClose()}
            className="flex-1 bg-scrim/55"
          />
        </Animated.View>
        <Animated.View
          onLayout={handlePanelLayout}
          style={[{ flexShrink: 1, flexGrow: contentProps.layout === 'list' ? 1 : 0 }, panelStyle]}
        >
          <SheetPanel {...contentProps} isOpen={isOpen} dragGesture={dragGesture} />
        </Animated.View>
        {isOpen && <SheetToast />}
      </View>
    </Overlay>
  );
}
