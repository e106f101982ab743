import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';

import { Notice } from './Notice';

/** A failure shown above the action bar, where it is visible at any scroll position. */
export function FooterNotice({ message, title }: { message: string; title: string }): ReactElement {
  return <Notice message={message} style={styles.notice} title={title} tone="danger" />;
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0, paddingHorizontal: spacing.lg },
});
