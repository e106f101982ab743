import type { ReactElement } from 'react';

import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs, radii } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The visual state of a switch. The enclosing row is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbOffset = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.indicator }) },
    ],
  }));

  return (
    <View aria-hidden style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbOffset]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumb: {
    backgroundColor: colors.onFill,
    borderRadius: radii.full,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
  track: {
    backgroundColor: colors.fieldBorder,
    borderRadius: radii.full,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
  trackOn: { backgroundColor: colors.accentFill },
}));
