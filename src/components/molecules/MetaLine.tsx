import type { ReactElement, ReactNode } from 'react';

import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../atoms';

const SEPARATOR_WIDTH = 12;

/** Joins text and tags with middle dots, skips empty parts, and wraps. */
export function MetaLine({ parts }: { parts: ReactNode[] }): ReactElement {
  return (
    <View style={styles.line}>
      {parts.filter(Boolean).map((part, index) => (
        <View key={index} style={styles.part}>
          {index > 0 && (
            <AppText
              aria-hidden
              isCentered
              style={styles.separator}
              tone="secondary"
              variant="subtitle"
            >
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
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    columnGap: SEPARATOR_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    rowGap: 2,
  },
  part: { alignItems: 'center', flexDirection: 'row', flexShrink: 1 },
  // The dot lies in the gap before its part, so it is clipped where the part starts a line.
  separator: { marginLeft: -SEPARATOR_WIDTH, width: SEPARATOR_WIDTH },
  text: { flexShrink: 1 },
});
