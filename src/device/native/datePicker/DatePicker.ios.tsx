import type { ReactElement } from 'react';

import DateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';

import type { DatePickerProps } from '../../types';

import { getPickerProps } from './getPickerProps';

export function DatePicker(props: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { i18n } = useTranslation();
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      accentColor={colors.accent}
      accessibilityLabel={props.label}
      display="compact"
      locale={i18n.language}
      mode="date"
      style={styles.picker}
      themeVariant={scheme}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start', minHeight: sizes.touchTarget },
});
