import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/assets/theme';

import { spacing } from '@/assets/theme';

import type { IconComponent } from '../atoms';

import { AppText, Icon } from '../atoms';

interface IconLineProps {
  icon: IconComponent;
  text: string;
  tone?: ColorName;
}

/** A short remark after a small icon, such as a location. */
export function IconLine({ icon, text, tone = 'secondary' }: IconLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={16} tone={tone} />
      <AppText style={styles.text} tone={tone} variant="subtitle">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  text: { flexShrink: 1 },
});
