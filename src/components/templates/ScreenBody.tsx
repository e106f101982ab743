import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';

interface ScreenBodyProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  isScrollable: boolean;
}

/** The content area of a screen, with the gutter and the spacing between blocks. */
export function ScreenBody({
  children,
  contentStyle,
  isScrollable,
}: ScreenBodyProps): ReactElement {
  if (!isScrollable) {
    return <View style={[styles.content, styles.fill, contentStyle]}>{children}</View>;
  }
  return (
    <ScrollView
      contentContainerStyle={[styles.content, styles.scrollContent, contentStyle]}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
});
