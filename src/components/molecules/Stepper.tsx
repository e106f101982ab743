import type { ReactElement } from 'react';

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { fonts, sizes } from '@/assets/theme';

import type { FieldProps } from './Field';

import { IconButton } from '../atoms';
import { Field } from './Field';
import { InputBox } from './InputBox';

interface StepperProps extends FieldProps {
  max: number;
  min?: number;
  onChangeText: (text: string) => void;
  /** The text as typed, so that the form can report an invalid number instead of altering it. */
  value: string;
}

export function Stepper({
  max,
  min = 0,
  onChangeText,
  value,
  ...fieldProps
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { error, label } = fieldProps;
  const count = Number.parseInt(value, 10) || 0;

  function stepCount(delta: number): void {
    onChangeText(String(Math.min(max, Math.max(min, count + delta))));
  }

  return (
    <Field {...fieldProps}>
      <InputBox
        accessibilityHint={error}
        aria-label={label}
        hasError={Boolean(error)}
        inputMode="numeric"
        inputStyle={styles.input}
        leading={
          <IconButton
            icon={Minus}
            iconSize={sizes.rowIcon}
            isDisabled={count <= min}
            label={t('fields.decrease', { label })}
            onPress={() => stepCount(-1)}
          />
        }
        onChangeText={onChangeText}
        // The iOS number pad has no return key; this adds a Done button above it.
        returnKeyType="done"
        selectTextOnFocus
        trailing={
          <IconButton
            icon={Plus}
            iconSize={sizes.rowIcon}
            isDisabled={count >= max}
            label={t('fields.increase', { label })}
            onPress={() => stepCount(1)}
          />
        }
        value={value}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.bold, paddingHorizontal: 0, textAlign: 'center' },
});
