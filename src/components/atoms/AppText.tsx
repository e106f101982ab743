import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { StyleSheet, Text } from 'react-native';

import type { ColorName, FontWeight, TextVariant } from '@/assets/theme';

import { fonts, typography } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';

export interface AppTextProps extends TextProps {
  isCentered?: boolean;
  tone?: ColorName;
  variant?: TextVariant;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
}

export function AppText({
  isCentered,
  style,
  tone = 'text',
  variant = 'body',
  weight,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[tone] },
        weight && { fontFamily: fonts[weight] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' }, text: { minWidth: 0 } });
