import type { ReactElement, ReactNode } from 'react';

import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/assets/theme';

/** Scrolls its chips from edge to edge, across the screen gutter of its parent. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: (sizes.chip - sizes.touchTarget) / 2,
  },
});
