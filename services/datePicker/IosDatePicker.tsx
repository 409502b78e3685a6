import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { createPickerOptions } from './createPickerOptions';
import type { DatePickerProps } from './DatePickerProps';

export function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...createPickerOptions(props)}
      display="inline"
      accessibilityLabel={props.accessibilityLabel}
      accentColor={props.accentColor}
      style={{ alignSelf: 'center' }}
    />
  );
}
