import type { ReactElement } from 'react';

import { ActivityIndicator } from 'react-native';

import type { Tone } from '@/assets/theme';
import type { PressHandler } from '@/utils';

import { useTheme } from '@/context/ThemeContext';
import { useExclusivePress } from '@/utils';

import type { IconComponent } from '../atoms';
import type { ListRowProps } from './ListRow';

import { Icon } from '../atoms';
import { ListRow } from './ListRow';

interface SettingsRowProps extends Omit<ListRowProps, 'leading' | 'onPress' | 'titleTone'> {
  icon: IconComponent;
  isBusy?: boolean;
  onPress?: PressHandler;
  /** The colour of the icon; `danger` also colours the title. */
  tone?: Tone;
}

export function SettingsRow({
  icon,
  isBusy = false,
  onPress,
  tone = 'accent',
  trailing,
  ...rowProps
}: SettingsRowProps): ReactElement {
  const { colors } = useTheme();
  const { handlePress, isRunning } = useExclusivePress(onPress);
  const isWorking = isBusy || isRunning;
  const isTextValue = typeof trailing === 'string';

  return (
    <ListRow
      {...rowProps}
      aria-busy={isWorking}
      leading={<Icon icon={icon} tone={tone} />}
      marks={isTextValue && trailing}
      onPress={onPress && handlePress}
      titleTone={tone === 'danger' ? 'danger' : 'text'}
      trailing={
        isWorking ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          !isTextValue && trailing
        )
      }
    />
  );
}
