export type HapticEvent = 'listening' | 'saved' | 'deleted';

export interface HapticsService {
  playFeedback(event: HapticEvent): void;
}
