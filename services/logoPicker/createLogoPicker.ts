import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodeLogo } from './encodeLogo';
import type { LogoPicker } from './LogoPicker';

export function createLogoPicker(): LogoPicker {
  return {
    async pickLogo() {
      // The system picker needs no permission. Editing stays off, because iOS crops to a square.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      const asset = assets?.[0];
      return asset ? encodeLogo(asset) : null;
    },
  };
}
