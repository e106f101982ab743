import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { StyleSheet } from 'react-native';

import type { ColorName } from '@/assets/theme';
import type { PressHandler } from '@/utils';

import { sizes } from '@/assets/theme';
import { useExclusivePress } from '@/utils';

import type { IconComponent } from './Icon';

import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

interface IconButtonProps {
  icon: IconComponent;
  iconSize?: number;
  isDisabled?: boolean;
  /** Read by screen readers. */
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  tone?: ColorName;
}

export function IconButton({
  icon,
  iconSize = sizes.headerIcon,
  isDisabled = false,
  label,
  onPress,
  style,
  tone = 'text',
}: IconButtonProps): ReactElement {
  const { handlePress } = useExclusivePress(onPress);
  return (
    <PressableArea
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, style]}
    >
      <Icon icon={icon} size={iconSize} tone={isDisabled ? 'fieldBorder' : tone} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
