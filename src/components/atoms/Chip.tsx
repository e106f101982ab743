import type { ReactElement } from 'react';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

import type { IconComponent } from './Icon';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

interface ChipProps {
  icon?: IconComponent;
  /** Adds a chevron, for a chip that opens a sheet. */
  isDropdown?: boolean;
  isSelected?: boolean;
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio';
}

export function Chip({
  icon,
  isDropdown,
  isSelected = false,
  label,
  onPress,
  role = 'button',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'onFill' : 'text';
  const state = role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };

  return (
    <PressableArea
      {...state}
      aria-label={label}
      onPress={onPress}
      role={role}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <AppText
          style={styles.label}
          tone={tone}
          variant="subtitle"
          weight={isSelected ? 'semibold' : 'medium'}
        >
          {label}
        </AppText>
        {isDropdown && <Icon icon={ChevronDown} size={14} tone={tone} />}
      </View>
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    alignItems: 'center',
    borderColor: colors.fieldBorder,
    borderRadius: radii.full,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  target: { justifyContent: 'center', maxWidth: '100%' },
}));
