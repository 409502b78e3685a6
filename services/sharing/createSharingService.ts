import { shareAsync } from 'expo-sharing';

import type { SharingService } from './SharingService';

export function createSharingService(): SharingService {
  return {
    shareFile: ({ uri, mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),
  };
}
