import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticEvent, HapticsService } from './HapticsService';

const FEEDBACK_PLAYERS: Record<HapticEvent, () => Promise<void>> = {
  listening: () => impactAsync(ImpactFeedbackStyle.Medium),
  saved: () => notificationAsync(NotificationFeedbackType.Success),
  deleted: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createHapticsService(): HapticsService {
  return {
    playFeedback(event) {
      // A phone that cannot vibrate must not fail the action that the feedback marks.
      FEEDBACK_PLAYERS[event]().catch(() => undefined);
    },
  };
}
