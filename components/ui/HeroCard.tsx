import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Navy in both themes, without padding. Its text tones are on-hero, on-hero-muted and accent. */
export function HeroCard({ className = '', ...viewProps }: ViewProps): ReactElement {
  return <View className={`overflow-hidden rounded-hero bg-hero ${className}`} {...viewProps} />;
}
