import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme';

import { radii, spacing } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';

import { PressableArea } from './PressableArea';

interface CardProps extends ViewProps {
  borderTone?: Tone;
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({ borderTone, onPress, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors[borderTone ?? 'divider'] },
    style,
  ];
  return onPress ? (
    <PressableArea {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, gap: spacing.md, padding: spacing.lg },
});
