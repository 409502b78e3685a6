import type { CalendarDate } from '@/domain/calendarDate';

/** Mounted inside a sheet while a date is being picked: a calendar on iOS, a dialog on Android. */
export interface DatePickerProps {
  accessibilityLabel: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  accentColor: string;
  onChange: (date: CalendarDate) => void;
  /** Called when the dialog closes, with or without a choice. */
  onDismiss: () => void;
}
