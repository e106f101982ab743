import type { ReactElement } from 'react';

import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { Field, PickerBox } from '@/components';

interface UnitFieldProps {
  error?: string;
  onPress: () => void;
  /** Absent until a unit is selected. */
  unitLabel?: string;
}

export function UnitField({ error, onPress, unitLabel }: UnitFieldProps): ReactElement {
  const { t } = useTranslation('walkIn');
  const text = unitLabel ?? t('form.unitPlaceholder');

  return (
    <Field error={error} label={t('form.unit')}>
      <PickerBox
        accessibilityHint={error}
        aria-label={`${t('form.unit')}: ${text}`}
        hasError={error !== undefined}
        icon={House}
        isPlaceholder={!unitLabel}
        onPress={onPress}
        text={text}
      />
    </Field>
  );
}
