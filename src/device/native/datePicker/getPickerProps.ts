import type { AndroidNativeProps } from '@react-native-community/datetimepicker';

import { DateTime } from 'luxon';

import type { DatePickerProps } from '../../types';

type PickerProps = Pick<
  AndroidNativeProps,
  'maximumDate' | 'minimumDate' | 'onValueChange' | 'value'
>;

/** The system pickers take instants and show them in the phone's timezone. */
export function getPickerProps({
  maxDate,
  minDate,
  onChange,
  value,
}: DatePickerProps): PickerProps {
  return {
    maximumDate: maxDate ? DateTime.fromISO(maxDate).endOf('day').toJSDate() : undefined,
    minimumDate: minDate ? DateTime.fromISO(minDate).toJSDate() : undefined,
    onValueChange: (_event, date) => onChange(DateTime.fromJSDate(date).toISODate() ?? value),
    value: DateTime.fromISO(value).toJSDate(),
  };
}
