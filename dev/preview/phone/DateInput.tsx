import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/device';

import { useTheme } from '@/context/ThemeContext';

export function DateInput({
  label,
  maxDate,
  minDate,
  onChange,
  value,
}: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <input
      aria-label={label}
      className="date-input"
      max={maxDate}
      min={minDate}
      onChange={({ target }) => {
        // A phone's date picker cannot be empty or out of range.
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
      required
      style={{ borderColor: colors.fieldBorder, color: colors.text, colorScheme: scheme }}
      type="date"
      value={value}
    />
  );
}
