import type { IconName } from '@/components/ui/Icon';
import type { LineKind } from '@/domain/lineItem';

export const LINE_KIND_ICONS: Record<LineKind, IconName> = {
  labor: 'time-outline',
  material: 'cube-outline',
  service: 'construct-outline',
  other: 'pricetag-outline',
};
