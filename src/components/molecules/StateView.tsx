import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme';

import { spacing } from '@/assets/theme';
import { useIsLargeText } from '@/utils';

import type { IconComponent } from '../atoms';
import type { ActionProps } from './Notice';

import { AppText, Button, FadeIn, IconDisc } from '../atoms';

interface StateViewProps {
  action?: ActionProps;
  hint?: string;
  icon?: IconComponent;
  title: string;
  tone?: Tone;
}

/** An empty, error or permission state, centred in the free space of its parent. */
export function StateView({
  action,
  hint,
  icon,
  title,
  tone = 'accent',
}: StateViewProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <FadeIn style={[styles.state, isLargeText && styles.compactState]}>
      {icon && <IconDisc icon={icon} size={isLargeText ? 64 : 96} tone={tone} />}
      <View style={styles.text}>
        <AppText isCentered role="heading" variant="header">
          {title}
        </AppText>
        {hint ? (
          <AppText isCentered tone="secondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} size="medium" style={styles.action} variant="outline" />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 160 },
  compactState: { gap: spacing.md, padding: spacing.sm },
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm },
});
