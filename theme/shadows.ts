import type { ViewStyle } from 'react-native';

export const SHADOWS = {
  raised: { boxShadow: '0 1px 3px rgba(6, 22, 38, 0.16)' },
  floating: { boxShadow: '0 8px 24px rgba(6, 22, 38, 0.16)' },
} satisfies Record<string, ViewStyle>;
