import type { ReactElement } from 'react';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';

import { radii, spacing } from '@/assets/theme';
import { AppText, Icon, PressableArea } from '@/components';
import { createThemedStyles } from '@/utils';

import type { DatePickerProps } from '../../types';

import { getPickerProps } from './getPickerProps';

/** Android has no inline picker: the field opens the system dialog. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const styles = useStyles();
  const { i18n } = useTranslation();
  const pickerProps = getPickerProps(props);
  const dateText = pickerProps.value.toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  return (
    <PressableArea
      aria-label={props.label}
      aria-valuetext={dateText}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'date' })}
      style={styles.field}
    >
      <Icon icon={Calendar} tone="secondary" />
      <AppText style={styles.date} variant="button" weight="regular">
        {dateText}
      </AppText>
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  date: { flexShrink: 1 },
  field: {
    alignItems: 'center',
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));
