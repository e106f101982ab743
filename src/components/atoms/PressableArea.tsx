import type { ReactElement } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '@/assets/theme';

interface PressableAreaProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, the minimum touch target and pressed feedback. */
export function PressableArea({ style, ...pressableProps }: PressableAreaProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
