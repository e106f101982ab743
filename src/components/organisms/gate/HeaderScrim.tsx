import type { ReactElement } from 'react';

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

/** Darkens the camera image behind the status bar and the header, so that both read in sunlight. */
export function HeaderScrim(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.scrim, { height: insets.top + sizes.header }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim, left: 0, position: 'absolute', right: 0, top: 0 },
}));
