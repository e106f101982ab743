import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import { spacing } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

import { AppText } from '../atoms';
import { ButtonRow } from './ButtonRow';

interface ActionBarProps {
  children: ReactNode;
  /** The reason that the main action is disabled. */
  reason?: string;
  /** The relative width of each button. */
  weights?: number[];
}

/** The footer of a stack screen. */
export function ActionBar({ children, reason, weights }: ActionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {reason ? (
        <AppText isCentered tone="secondary" variant="caption">
          {reason}
        </AppText>
      ) : null}
      <ButtonRow weights={weights}>{children}</ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderColor: colors.divider,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
