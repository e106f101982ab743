import type { ReactElement, ReactNode } from 'react';

import { useContext } from 'react';
import { View } from 'react-native';

import { radii } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

import { Divider } from '../atoms';
import { RowPositionContext } from './RowGroup';

export interface RowPosition {
  isFirst?: boolean;
  isLast?: boolean;
}

/** One segment of a rounded card. Without flags it takes its position from `RowGroup`. */
export function RowSurface({
  children,
  ...position
}: RowPosition & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const groupPosition = useContext(RowPositionContext);
  const { isFirst = groupPosition.isFirst, isLast = groupPosition.isLast } = position;

  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, borderTopWidth: 1 },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
  },
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: 14,
  },
}));
