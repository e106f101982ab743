import type { ReactElement } from 'react';

import { View } from 'react-native';

import { radii } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

import { AppText } from './AppText';

export function PlateTag({ plate }: { plate: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <AppText style={styles.plate} variant="caption" weight="semibold">
        {plate}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plate: { letterSpacing: 0.4 },
  tag: {
    borderColor: colors.fieldBorder,
    borderRadius: radii.tag,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: 5,
  },
}));
