import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';

import type { IconComponent } from '../atoms';
import type { FieldProps } from './Field';

import { Chip } from '../atoms';
import { Field } from './Field';

export interface Choice<Value extends string> {
  icon?: IconComponent;
  label: string;
  value: Value;
}

interface ChoiceChipsProps<Value extends string> extends FieldProps {
  onChange: (value: Value) => void;
  options: readonly Choice<Value>[];
  value: undefined | Value;
}

export function ChoiceChips<Value extends string>({
  onChange,
  options,
  value,
  ...fieldProps
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View aria-label={fieldProps.label} role="radiogroup" style={styles.group}>
        {options.map((option) => (
          <Chip
            icon={option.icon}
            isSelected={option.value === value}
            key={option.value}
            label={option.label}
            onPress={() => onChange(option.value)}
            role="radio"
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.xs,
  },
});
