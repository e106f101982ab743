import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme';

import { getTint, radii } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';

import type { IconComponent } from './Icon';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface PillProps {
  icon?: IconComponent;
  label: string;
  maxFontScale?: number;
  tone?: Tone;
}

export function Pill({ icon, label, maxFontScale, tone = 'accent' }: PillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: getTint(colors[tone]) }]}>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <AppText
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
        tone={tone}
        variant="caption"
        weight="semibold"
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  pill: {
    alignItems: 'center',
    // Round on one line, without cutting into the corners of a wrapped label.
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
});
