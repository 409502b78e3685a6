import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface SurfaceProps extends ViewProps {
  tone?: 'default' | 'warning';
}

/** A card without padding. */
export function Surface({
  tone = 'default',
  className = '',
  ...viewProps
}: SurfaceProps): ReactElement {
  const backgroundClassName = tone === 'warning' ? 'bg-warning-surface' : 'bg-surface';

  return (
    <View
      className={`overflow-hidden rounded-card border border-border ${backgroundClassName} ${className}`}
      {...viewProps}
    />
  );
}
