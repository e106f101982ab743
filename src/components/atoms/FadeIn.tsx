import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/assets/theme';

const RISE_DISTANCE = 12;

interface FadeInProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fades and raises its content on mount. Reanimated skips the motion when the phone reduces it. */
export function FadeIn({ children, style }: FadeInProps): ReactElement {
  const progress = useSharedValue(0);
  const entrance = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: (1 - progress.value) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    progress.value = withTiming(1, { duration: durationsMs.fadeIn });
  }, [progress]);

  return <Animated.View style={[style, entrance]}>{children}</Animated.View>;
}
