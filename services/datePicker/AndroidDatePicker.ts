import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { CalendarDate } from '@/domain/calendarDate';

import { createPickerOptions } from './createPickerOptions';
import type { DatePickerProps } from './DatePickerProps';

/** Opens the dialog once. The library's component would reopen it whenever a handler changes. */
export function AndroidDatePicker(props: DatePickerProps): null {
  function handleChange(date: CalendarDate): void {
    props.onChange(date);
    props.onDismiss();
  }

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...createPickerOptions({ ...props, onChange: handleChange }),
      onDismiss: props.onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
