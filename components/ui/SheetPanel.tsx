import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { KeyboardSpacer } from './KeyboardSpacer';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** `list` is a full-height sheet whose body does not scroll, for a child that is a FlashList. */
  layout?: 'content' | 'list';
  children?: ReactNode;
}

interface SheetPanelProps extends SheetContentProps {
  isOpen: boolean;
  dragGesture: PanGesture;
}

/**
 * Ignores new props while it closes, so that a caller can clear the state that the sheet shows
 * without the content changing during the exit transition.
 */
export const SheetPanel = memo(
  function SheetPanel({
    title,
    subtitle,
    headerAction,
    footer,
    layout,
    dragGesture,
    children,
  }: SheetPanelProps): ReactElement {
    // A screen reader starts on the backdrop, which does not say what opened.
    useAnnouncement(title);
    const isList = layout === 'list';

    return (
      <View className={`shrink rounded-t-sheet bg-background ${isList ? 'grow' : ''}`}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="px-4 py-2">
            <View className="mb-2 h-[5px] w-9 self-center rounded-full bg-border-strong" />
            <View className="min-h-11 flex-row items-center gap-3">
              <View className="flex-1 py-1.5">
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
                {Boolean(subtitle) && (
                  <Text tone="muted" numberOfLines={2}>
                    {subtitle}
                  </Text>
                )}
              </View>
              {headerAction}
            </View>
          </View>
        </GestureDetector>
        {isList ? (
          <View className="flex-1 gap-3 px-4">{children}</View>
        ) : (
          <SheetScrollView>{children}</SheetScrollView>
        )}
        {Boolean(footer) && <View className="gap-3 px-4 pt-3">{footer}</View>}
        <KeyboardSpacer />
      </View>
    );
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);
