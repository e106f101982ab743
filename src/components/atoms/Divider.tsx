import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { View } from 'react-native';

import { createThemedStyles } from '@/utils';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { backgroundColor: colors.divider, height: 1 },
}));
