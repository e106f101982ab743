import type { ReactElement, ReactNode } from 'react';

import { Fragment, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';

import { AppText } from '../atoms';

/** Joins text and tags with middle dots, skips empty parts, and wraps. */
export function MetaLine({ parts }: { parts: ReactNode[] }): ReactElement {
  return (
    <View style={styles.line}>
      {parts.filter(Boolean).map((part, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <AppText aria-hidden tone="secondary" variant="subtitle">
              ·
            </AppText>
          )}
          {isValidElement(part) ? (
            part
          ) : (
            <AppText numberOfLines={2} style={styles.text} tone="secondary" variant="subtitle">
              {part}
            </AppText>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', columnGap: spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
  text: { flexShrink: 1 },
});
