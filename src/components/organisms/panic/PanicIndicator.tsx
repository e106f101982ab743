import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { ColorName } from '@/assets/theme';

import { durationsMs, radii } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';

interface PanicIndicatorProps {
  children: ReactNode;
  fill: ColorName;
  isRippling: boolean;
  size: number;
}

const DISC_RATIO = 0.62;
const INNER_RING_RATIO = 0.81;
const RIPPLE_MIN_SCALE = 0.88;

/** A disc inside two rings. Decorative: the title under it states the status. */
export function PanicIndicator({
  children,
  fill,
  isRippling,
  size,
}: PanicIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const ripple = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  useEffect(() => {
    scale.value = 1;
    if (isRippling) {
      const contraction = withTiming(RIPPLE_MIN_SCALE, { duration: durationsMs.pulse });
      scale.value = withRepeat(contraction, -1, true);
    }
  }, [isRippling, scale]);

  const getCircleStyle = (ratio: number): ViewStyle => ({
    backgroundColor: colors[fill],
    height: size * ratio,
    width: size * ratio,
  });

  return (
    <View aria-hidden style={[styles.indicator, { height: size, width: size }]}>
      <Animated.View style={[styles.circle, styles.outerRing, getCircleStyle(1), ripple]} />
      <Animated.View
        style={[styles.circle, styles.innerRing, getCircleStyle(INNER_RING_RATIO), ripple]}
      />
      <View style={[styles.circle, getCircleStyle(DISC_RATIO)]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: radii.full,
    justifyContent: 'center',
    position: 'absolute',
  },
  indicator: { alignItems: 'center', alignSelf: 'center', justifyContent: 'center' },
  innerRing: { opacity: 0.22 },
  outerRing: { opacity: 0.12 },
});
