import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/assets/theme';
import type { PressHandler } from '@/utils';

import { radii, sizes, spacing } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';
import { useExclusivePress } from '@/utils';

import type { IconComponent } from './Icon';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

export type ButtonVariant = 'danger' | 'dangerOutline' | 'inverse' | 'outline' | 'primary';

export interface ButtonProps {
  'aria-label'?: string;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
  label: string;
  maxFontScale?: number;
  /** While a returned promise is pending, the button is busy and ignores presses. */
  onPress: PressHandler;
  size?: 'compact' | 'large' | 'medium';
  style?: StyleProp<ViewStyle>;
  variant?: ButtonVariant;
}

const VARIANT_COLORS: Record<'disabled' | ButtonVariant, { content: ColorName; fill?: ColorName }> =
  {
    danger: { content: 'onFill', fill: 'panic' },
    dangerOutline: { content: 'danger' },
    disabled: { content: 'secondary', fill: 'divider' },
    inverse: { content: 'background', fill: 'text' },
    outline: { content: 'text' },
    primary: { content: 'onFill', fill: 'accentFill' },
  };

const SIZE_CONTENT = {
  compact: { iconSize: 16, textVariant: 'subtitle' },
  large: { iconSize: 20, textVariant: 'button' },
  medium: { iconSize: 18, textVariant: 'label' },
} as const;

export function Button({
  'aria-label': ariaLabel,
  icon,
  isBusy = false,
  isDisabled = false,
  label,
  maxFontScale,
  onPress,
  size = 'large',
  style,
  variant = 'primary',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { handlePress, isRunning } = useExclusivePress(onPress);
  const isWorking = isBusy || isRunning;
  const { content, fill } = VARIANT_COLORS[isDisabled && !isWorking ? 'disabled' : variant];
  const { iconSize, textVariant } = SIZE_CONTENT[size];
  const surface = fill
    ? { backgroundColor: colors[fill] }
    : { borderColor: colors.fieldBorder, borderWidth: 1 };

  return (
    <PressableArea
      aria-busy={isWorking}
      aria-label={ariaLabel ?? label}
      disabled={isDisabled || isWorking}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <View style={[styles.content, styles[size], surface]}>
        {isWorking && <ActivityIndicator aria-hidden color={colors[content]} />}
        {!isWorking && icon && <Icon icon={icon} size={iconSize} tone={content} />}
        <AppText
          isCentered
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
          tone={content}
          variant={textVariant}
          weight="semibold"
        >
          {label}
        </AppText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  compact: { borderRadius: radii.full, gap: 6, minHeight: sizes.chip },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  large: { borderRadius: radii.card, flexGrow: 1, minHeight: sizes.button },
  medium: { borderRadius: radii.photo, flexGrow: 1, minHeight: sizes.touchTarget },
  target: { justifyContent: 'center' },
});
