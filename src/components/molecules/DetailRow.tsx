import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';

import { AppText } from '../atoms';

interface DetailRowProps {
  label: string;
  /** `stacked` puts the value under the label, for notes and side-by-side facts. */
  layout?: 'inline' | 'stacked';
  style?: StyleProp<ViewStyle>;
  value: ReactNode;
}

export function DetailRow({
  label,
  layout = 'inline',
  style,
  value,
}: DetailRowProps): ReactElement {
  return (
    <View accessible style={[styles[layout], style]}>
      <AppText tone="secondary" variant={layout === 'inline' ? 'subtitle' : 'caption'}>
        {label}
      </AppText>
      {isValidElement(value) ? (
        value
      ) : (
        <AppText style={styles.value} variant="label">
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    alignItems: 'center',
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  stacked: { alignItems: 'flex-start', flexShrink: 1 },
  value: { maxWidth: '100%' },
});
