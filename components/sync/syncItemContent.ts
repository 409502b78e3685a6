import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import type { RejectedItem } from '@/domain/sync/syncDetails';

interface ItemContent {
  icon: IconName;
  name: string;
  getRoute: (id: string) => Href;
}

export const SYNC_ITEM_CONTENT: Record<RejectedItem['entity'], ItemContent> = {
  document: {
    icon: 'document-text-outline',
    name: 'Document',
    getRoute: (id) => `/documents/${id}`,
  },
  client: { icon: 'people-outline', name: 'Client', getRoute: (id) => `/clients/${id}` },
  preset: { icon: 'albums-outline', name: 'Preset', getRoute: (id) => `/presets/${id}` },
  profile: { icon: 'storefront-outline', name: 'Business profile', getRoute: () => '/profile' },
  logo: { icon: 'image-outline', name: 'Logo', getRoute: () => '/branding' },
};
