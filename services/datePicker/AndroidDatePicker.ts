import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { createPickerOptions } from './createPickerOptions';
import type { DatePickerProps } from './DatePickerProps';

/** Opens the dialog once. The library's component would reopen it whenever a handler changes. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...createPickerOptions(props), onDismiss: props.onDismiss }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
