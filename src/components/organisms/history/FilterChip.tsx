import type { ReactElement } from 'react';

import { useState } from 'react';

import type { Choice } from '@/components';

import { Chip, OptionSheet } from '@/components';

const ANY_VALUE = 'any';

interface FilterChipProps<Value extends string> {
  /** The label of the option that turns the filter off. */
  anyLabel: string;
  onChange: (value: undefined | Value) => void;
  options: Choice<Value>[];
  title: string;
  value: undefined | Value;
}

/** A chip that shows its title, or its value once it has one, and opens its options. */
export function FilterChip<Value extends string>({
  anyLabel,
  onChange,
  options,
  title,
  value,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        isDropdown
        isSelected={value !== undefined}
        label={valueLabel ?? title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<typeof ANY_VALUE | Value>
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={(selected) => onChange(selected === ANY_VALUE ? undefined : selected)}
        options={[{ label: anyLabel, value: ANY_VALUE }, ...options]}
        title={title}
        value={value ?? ANY_VALUE}
      />
    </>
  );
}
