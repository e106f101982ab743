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

/** Large type grows less than body text, as it does in the system's own text styles. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  banner: 1.3,
  counter: 1.2,
  display: 1.2,
  header: 1.35,
  title: 1.3,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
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
