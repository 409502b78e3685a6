import { registerDevMenuItems } from 'expo-dev-client';

import type { DevMenuSection } from './devMenu';

/** Adds the items to Expo's dev menu, which has no sections. */
export function registerPhoneMenu(sections: DevMenuSection[]): Promise<void> {
  return registerDevMenuItems(
    sections.flatMap(({ title, actions }) =>
      Object.entries(actions).map(([label, callback]) => ({
        name: `${title}: ${label}`,
        callback,
        shouldCollapse: true,
      })),
    ),
  );
}
