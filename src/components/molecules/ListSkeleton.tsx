import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/assets/theme';

import { Skeleton } from '../atoms';
import { RowSurface } from './RowSurface';

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('states.loading')} role="progressbar">
      {Array.from({ length: rowCount }, (_, index) => (
        <RowSurface isFirst={index === 0} isLast={index === rowCount - 1} key={index}>
          <View style={styles.row}>
            <Skeleton height={40} radius={radii.full} width={40} />
            <View style={styles.text}>
              <Skeleton height={12} width="55%" />
              <Skeleton height={10} width="80%" />
            </View>
            <Skeleton height={10} width={36} />
          </View>
        </RowSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: 11 },
  text: { flex: 1, gap: spacing.sm },
});
