import { useSegments } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/context/RuntimeContext';
import type { CrashReport } from '@/domain/crashReport';
import { buildCrashReport } from '@/privacy/buildCrashReport';

/** Builds the report of a real error with `errorMessage` on the current screen, and sends nothing. */
export function useSampleCrashReport(errorMessage: string): CrashReport {
  const { device } = useServices();
  const routeSegments = useSegments();
  const [report] = useState(() =>
    buildCrashReport(new TypeError(errorMessage), routeSegments, device),
  );
  return report;
}
