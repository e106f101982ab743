import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/device';

export function DateInput({
  label,
  maxDate,
  minDate,
  onChange,
  value,
}: DatePickerProps): ReactElement {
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
      type="date"
      value={value}
    />
  );
}
