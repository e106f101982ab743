import type { ReactElement } from 'react';

import Check from 'lucide-react-native/icons/check';

import type { Choice } from './ChoiceChips';

import { Icon } from '../atoms';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export interface OptionListProps<Value extends string> {
  onSelect: (value: Value) => void;
  options: readonly Choice<Value>[];
  value: undefined | Value;
}

export function OptionList<Value extends string>({
  onSelect,
  options,
  value,
}: OptionListProps<Value>): ReactElement {
  return (
    <RowGroup>
      {options.map((option) => (
        <ListRow
          aria-checked={option.value === value}
          key={option.value}
          leading={option.icon && <Icon icon={option.icon} tone="accent" />}
          onPress={() => onSelect(option.value)}
          role="radio"
          title={option.label}
          trailing={option.value === value && <Icon icon={Check} tone="accent" />}
        />
      ))}
    </RowGroup>
  );
}
