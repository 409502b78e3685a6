import { useSyncExternalStore } from 'react';

import { onForeground } from '@/context/appState';
import { type CalendarDate, getCalendarDate } from '@/domain/calendarDate';

const CLOCK_POLL_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const unsubscribeFromForeground = onForeground(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromForeground();
  };
}

/** Derives a value from the current time, and renders again only when that value changes. */
export function useClock<Value extends string | number | boolean>(
  selectValue: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(new Date()));
}

export function useToday(): CalendarDate {
  return useClock(getCalendarDate);
}
