import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';

import { Notice } from './Notice';

/** A failure shown above the action bar, where it is visible at any scroll position. */
export function FooterNotice({ message, title }: { message: string; title: string }): ReactElement {
  return (
    <View style={styles.notice}>
      <Notice message={message} title={title} tone="danger" />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
