import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/context/RuntimeContext';

/** Opens Capture for each app icon quick action. It pushes, so open screens stay mounted. */
export function useQuickActions(): void {
  const { quickActions } = useServices();
  useEffect(
    () =>
      quickActions.onNewDocument((type) => router.push({ pathname: '/capture', params: { type } })),
    [quickActions],
  );
}
