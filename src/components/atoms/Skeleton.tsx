import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, radii } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';

interface SkeletonShape {
  height: number;
  radius?: number;
  width?: DimensionValue;
}

export function Skeleton({
  height,
  radius = radii.field,
  width = '100%',
}: SkeletonShape): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.45, { duration: durationsMs.pulse }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ backgroundColor: colors.divider, borderRadius: radius, height, width }, pulse]}
    />
  );
}
