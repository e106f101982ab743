import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ManualEntryValues } from '@/hooks/walkIn';
import type { Unit } from '@domain';

import { BottomSheet } from '@/components';
import { UnitField } from '@/components/organisms/walkIn';

import { UnitSearch } from './UnitSearch';

interface UnitPickerProps {
  control: Control<ManualEntryValues>;
  /** Empty when the form names no known unit. */
  unitLabel: string;
}

export function UnitPicker({ control, unitLabel }: UnitPickerProps): ReactElement {
  const { t } = useTranslation('walkIn');
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'unitId',
    // The error is shown only while `unitLabel` is empty, because the label follows a render later.
    rules: { validate: () => unitLabel !== '' || t('form.unitRequired') },
  });
  const { onChange } = field;

  const selectUnit = useCallback(
    (unit: Unit) => {
      onChange(unit.id);
      setIsOpen(false);
    },
    [onChange],
  );

  function openSheet(): void {
    // iOS would otherwise return the focus to the name field when the sheet closes.
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <UnitField
        error={unitLabel === '' ? fieldState.error?.message : undefined}
        onPress={openSheet}
        unitLabel={unitLabel || undefined}
      />
      <BottomSheet
        isScrollable={false}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('form.unit')}
      >
        <UnitSearch onSelect={selectUnit} />
      </BottomSheet>
    </>
  );
}
