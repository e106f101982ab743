import type { ReactElement } from 'react';

import Check from 'lucide-react-native/icons/check';

import type { Choice } from '../molecules';
import type { SheetProps } from './BottomSheet';

import { Icon } from '../atoms';
import { ListRow, RowGroup } from '../molecules';
import { BottomSheet } from './BottomSheet';

interface OptionSheetProps<Value extends string> extends SheetProps {
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  options: readonly (Choice<Value> & { subtitle?: string })[];
  value: undefined | Value;
}

export function OptionSheet<Value extends string>({
  onSelect,
  options,
  value,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            aria-checked={option.value === value}
            key={option.value}
            leading={option.icon && <Icon icon={option.icon} tone="accent" />}
            onPress={() => selectOption(option.value)}
            role="radio"
            subtitle={option.subtitle}
            title={option.label}
            trailing={option.value === value && <Icon icon={Check} tone="accent" />}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
