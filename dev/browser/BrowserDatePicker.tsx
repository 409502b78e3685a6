import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/datePicker/DatePickerProps';

export function BrowserDatePicker({
  accessibilityLabel,
  value,
  minimumDate = '1970-01-01',
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      required
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max="9999-12-31"
      // A partly typed year, such as 0020, is below `min` and therefore not reported.
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: 12,
        border: `1px solid ${accentColor}`,
        borderRadius: 12,
        font: '16px system-ui',
        color: 'FieldText',
        colorScheme: 'light dark',
      }}
    />
  );
}
