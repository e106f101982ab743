import type { ComponentType, ReactElement } from 'react';

import { memo } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/assets/theme';

import { sizes } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';

export type IconComponent = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: ColorName;
}

/** Decorative: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = sizes.rowIcon,
  tone = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} strokeWidth={1.9} />
    </View>
  );
});
