import type { ReactElement } from 'react';

import type { OptionListProps } from '../molecules';
import type { SheetProps } from './BottomSheet';

import { OptionList } from '../molecules';
import { BottomSheet } from './BottomSheet';

/** Calls `onClose`, then `onSelect`. */
export function OptionSheet<Value extends string>({
  onSelect,
  options,
  value,
  ...sheetProps
}: OptionListProps<Value> & SheetProps): ReactElement {
  function selectOption(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <OptionList onSelect={selectOption} options={options} value={value} />
    </BottomSheet>
  );
}
