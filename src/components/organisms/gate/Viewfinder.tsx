import type { ReactElement } from 'react';

import { View } from 'react-native';

import { maxFontScales, radii, spacing } from '@/assets/theme';
import { AppText } from '@/components';
import { createThemedStyles } from '@/utils';

interface ViewfinderProps {
  detail?: string;
  instruction: string;
}

const FRAME_SIZE = 264;
const CORNER_SIZE = 56;
const CORNER_RADIUS = 28;
const CORNER_WIDTH = 4;
const CORNERS = [
  { left: 0, top: 0, transform: [{ rotate: '0deg' }] },
  { right: 0, top: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** The frame over the camera image. The caption has a backing, so that it reads in sunlight. */
export function Viewfinder({ detail, instruction }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.viewfinder}>
      <View style={styles.offset} />
      <View aria-hidden style={styles.frame}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ))}
      </View>
      <View style={styles.caption}>
        <AppText isCentered maxFontSizeMultiplier={maxFontScales.overlay} variant="button">
          {instruction}
        </AppText>
        {detail ? (
          <AppText isCentered maxFontSizeMultiplier={maxFontScales.overlay} variant="subtitle">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  caption: {
    backgroundColor: colors.scrim,
    borderRadius: radii.photo,
    gap: 2,
    marginVertical: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  corner: {
    borderColor: colors.onFill,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopWidth: CORNER_WIDTH,
    height: CORNER_SIZE,
    position: 'absolute',
    width: CORNER_SIZE,
  },
  frame: { aspectRatio: 1, flexShrink: 1, height: FRAME_SIZE },
  // Moves the frame towards the centre of the camera image, and is the first to shrink.
  offset: { flexShrink: 100, height: CORNER_SIZE },
  viewfinder: { alignItems: 'center', flex: 1, justifyContent: 'center' },
}));
