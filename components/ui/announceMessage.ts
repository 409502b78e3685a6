import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` through the screen reader, after any speech in progress. */
export function announceMessage(message: string): void {
  // Only iOS has `queue`. Without it, each announcement interrupts the previous one.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
