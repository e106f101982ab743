import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { radii, spacing } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

import type { IconComponent } from '../atoms';

import { AppText, Icon, PressableArea } from '../atoms';

interface PickerBoxProps extends Pick<
  PressableProps,
  'accessibilityHint' | 'aria-label' | 'aria-valuetext'
> {
  hasError?: boolean;
  icon: IconComponent;
  isPlaceholder?: boolean;
  onPress: () => void;
  text: string;
}

/** Looks like an `InputBox`, and opens a picker instead of the keyboard. */
export function PickerBox({
  hasError,
  icon,
  isPlaceholder,
  text,
  ...pressableProps
}: PickerBoxProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableArea {...pressableProps} style={[styles.box, hasError && styles.invalid]}>
      <Icon icon={icon} tone="secondary" />
      <AppText
        numberOfLines={2}
        style={styles.text}
        tone={isPlaceholder ? 'secondary' : 'text'}
        variant="button"
        weight="regular"
      >
        {text}
      </AppText>
      <Icon icon={ChevronDown} tone="secondary" />
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
}));
