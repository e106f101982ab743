import type { ReactElement } from 'react';

import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

export function Logo({ size = 88 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg height={size} viewBox="0 0 88 88" width={size}>
        <Rect fill={colors.brand} height={88} rx={22} width={88} />
        <Path
          d="M25 68V41a19 19 0 0 1 38 0v27"
          fill="none"
          stroke={colors.onFill}
          strokeLinecap="round"
          strokeWidth={7.5}
        />
        <Circle cx={44} cy={43} fill={colors.warningFill} r={7.5} />
        <Path d="M39.5 55h9l5 16h-19z" fill={colors.warningFill} opacity={0.5} />
      </Svg>
    </View>
  );
}
