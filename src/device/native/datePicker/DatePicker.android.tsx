import type { ReactElement } from 'react';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';

import { PickerBox } from '@/components';

import type { DatePickerProps } from '../../types';

import { getPickerProps } from './getPickerProps';

/** Android has no inline picker: the field opens the system dialog. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { i18n } = useTranslation();
  const pickerProps = getPickerProps(props);
  const dateText = pickerProps.value.toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  return (
    <PickerBox
      aria-label={props.label}
      aria-valuetext={dateText}
      icon={Calendar}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'date' })}
      text={dateText}
    />
  );
}
