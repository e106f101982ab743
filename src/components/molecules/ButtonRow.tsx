import type { ReactElement, ReactNode } from 'react';

import { Children, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';

interface ButtonRowProps {
  children: ReactNode;
  /** The relative width of each button. Defaults to equal widths. */
  weights?: number[];
}

/** Lays buttons side by side, and stacks them when a label would otherwise wrap. */
export function ButtonRow({ children, weights }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, index) => (
        <View
          key={isValidElement(button) ? button.key : index}
          style={[styles.cell, { flexGrow: weights?.[index] ?? 1 }, !weights && styles.equalCell]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { maxWidth: '100%', minWidth: '28%' },
  equalCell: { minWidth: '45%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
