import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import uniqueId from 'lodash/uniqueId';

import type { KeepAwakeService } from './KeepAwakeService';

export function createKeepAwakeService(): KeepAwakeService {
  return {
    acquireWakeLock() {
      const tag = uniqueId('wake-lock-');
      // Android rejects both calls when the activity is gone, and then no screen needs to stay on.
      const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => {
        activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
      };
    },
  };
}
