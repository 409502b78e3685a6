import { getCalendarDate, parseCalendarDate } from '@/domain/calendarDate';

import type { DatePickerProps } from './DatePickerProps';

interface PickerOptions {
  value: Date;
  minimumDate: Date | undefined;
  onValueChange: (event: unknown, date: Date) => void;
}

/** Converts between calendar dates and the local-time instants that the native pickers use. */
export function createPickerOptions({
  value,
  minimumDate,
  onChange,
}: DatePickerProps): PickerOptions {
  return {
    value: parseCalendarDate(value),
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    onValueChange: (_event, date) => onChange(getCalendarDate(date)),
  };
}
