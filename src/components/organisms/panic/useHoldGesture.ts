import type { PressableProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useEffect, useRef } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/assets/theme';

interface HoldGesture {
  handlers: Pick<PressableProps, 'onPress' | 'onPressIn' | 'onPressOut'>;
  /** From 0 to 1 during the hold. */
  progress: SharedValue<number>;
}

/**
 * A timer completes the hold, so the animation cannot delay it. Pressable's `onLongPress` is not
 * used: it is cancelled when the finger moves 10 points, as it does in a shaking hand.
 */
export function useHoldGesture(onHold: () => void, onTap: () => void): HoldGesture {
  const progress = useSharedValue(0);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasCompletedRef = useRef(false);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function resetHold(): void {
    clearTimeout(timerRef.current);
    progress.value = withTiming(0, { duration: durationsMs.indicator });
  }

  function completeHold(): void {
    hasCompletedRef.current = true;
    onHold();
    resetHold();
  }

  function startHold(): void {
    clearTimeout(timerRef.current);
    hasCompletedRef.current = false;
    timerRef.current = setTimeout(completeHold, durationsMs.panicHold);
    progress.value = 0;
    progress.value = withTiming(1, {
      duration: durationsMs.panicHold,
      easing: Easing.linear,
      // The fill reports progress; with reduced motion it would be full from the start.
      reduceMotion: ReduceMotion.Never,
    });
  }

  function handlePress(): void {
    if (!hasCompletedRef.current) {
      onTap();
    }
  }

  return {
    handlers: { onPress: handlePress, onPressIn: startHold, onPressOut: resetHold },
    progress,
  };
}
