import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme';

import { getTint, radii } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';

interface DiscProps {
  children: ReactNode;
  size: number;
  tone: Tone;
}

/** A decorative circle in the tint of `tone`. */
export function Disc({ children, size, tone }: DiscProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.disc, { backgroundColor: getTint(colors[tone]), height: size, width: size }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: radii.full, justifyContent: 'center' },
});
