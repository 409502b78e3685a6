import { createHapticsService } from '@/services/haptics/createHapticsService';

const mockVibrate = jest.fn(async () => {});

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  impactAsync: (style) => mockVibrate(`${style} impact`),
  notificationAsync: (type) => mockVibrate(`${type} notification`),
}));

it.each([
  ['listening', 'medium impact'],
  ['saved', 'success notification'],
  ['deleted', 'warning notification'],
] as const)('marks "%s" with a %s', (event, expectedFeedback) => {
  createHapticsService().playFeedback(event);
  expect(mockVibrate).toHaveBeenLastCalledWith(expectedFeedback);
});
