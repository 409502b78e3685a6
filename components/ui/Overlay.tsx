import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  /** Called by the Android back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Draws `children` above the whole app, without moving them in the React tree.
 *
 * On iOS a Modal is a view controller, and UIKit refuses to present another one (a second Modal,
 * the share sheet, a modal screen) until it has been dismissed. FullWindowOverlay is a plain view
 * and has no such restriction. It also covers system UI, so close it before presenting any.
 */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactElement {
  const content = <GestureHandlerRootView style={{ flex: 1 }}>{children}</GestureHandlerRootView>;

  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
