import type { ReactElement, ReactNode, Ref } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { fonts, radii, sizes, spacing, typography } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/utils';

import type { IconComponent } from '../atoms';

import { Icon } from '../atoms';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  boxStyle?: StyleProp<ViewStyle>;
  hasError?: boolean;
  icon?: IconComponent;
  inputStyle?: TextInputProps['style'];
  leading?: ReactNode;
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
}

/** A text input inside a border that shows focus and errors. */
export function InputBox({
  boxStyle,
  hasError,
  icon,
  inputStyle,
  leading,
  onBlur,
  onFocus,
  trailing,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, boxStyle]}>
      {leading}
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} tone="secondary" />
        </View>
      )}
      <TextInput
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondary}
        // iOS scrolls the screen to the caret only for a multiline input that grows with its text.
        scrollEnabled={inputProps.multiline ? false : undefined}
        selectionColor={colors.brand}
        {...inputProps}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        style={[
          styles.input,
          icon && styles.inputAfterIcon,
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
  },
  focused: { borderColor: colors.accent },
  icon: { paddingLeft: spacing.md },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: typography.button.fontSize,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  inputAfterIcon: { paddingLeft: spacing.sm },
  invalid: { borderColor: colors.danger },
  multiline: {
    minHeight: 88,
    paddingBottom: spacing.md,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
}));
