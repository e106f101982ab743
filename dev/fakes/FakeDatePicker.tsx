import type { ReactElement } from 'react';

import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/device/types';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Like the native picker, it reports only complete dates from `minDate` to `maxDate`. */
export function FakeDatePicker({
  label,
  maxDate,
  minDate,
  onChange,
  value,
}: DatePickerProps): ReactElement {
  function handleChangeText(date: string): void {
    if (DATE_PATTERN.test(date) && date >= (minDate ?? date) && date <= (maxDate ?? date)) {
      onChange(date);
    }
  }

  return <TextInput accessibilityLabel={label} onChangeText={handleChangeText} value={value} />;
}
