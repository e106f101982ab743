import type { ReactElement } from 'react';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '@/components';

import { radii, sizes, spacing } from '@/assets/theme';
import { AppText, Card, Icon, PressableArea } from '@/components';
import { createThemedStyles } from '@/utils';

interface ScannerControlsProps {
  hasTorch: boolean;
  isTorchOn: boolean;
  onOpenExpected?: () => void;
  onToggleTorch: () => void;
  onTypeCode: () => void;
}

interface ControlTileProps {
  icon: IconComponent;
  isSelected?: boolean;
  label: string;
  onPress: () => void;
}

function ControlTile({ icon, isSelected, label, onPress }: ControlTileProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'background' : 'text';
  return (
    <PressableArea
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Icon icon={icon} size={sizes.headerIcon} tone={tone} />
      <AppText
        isCentered
        maxFontSizeMultiplier={1.3}
        tone={tone}
        variant="subtitle"
        weight="semibold"
      >
        {label}
      </AppText>
    </PressableArea>
  );
}

/** One row in every language, which leaves the height of a small screen to the camera. */
export function ScannerControls({
  hasTorch,
  isTorchOn,
  onOpenExpected,
  onToggleTorch,
  onTypeCode,
}: ScannerControlsProps): ReactElement {
  const { t } = useTranslation('gate');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {hasTorch && (
        <ControlTile
          icon={Flashlight}
          isSelected={isTorchOn}
          label={t('scanner.torch')}
          onPress={onToggleTorch}
        />
      )}
      <ControlTile icon={Keyboard} label={t('scanner.typeCode')} onPress={onTypeCode} />
      {onOpenExpected && (
        <ControlTile icon={CalendarCheck} label={t('actions.expected')} onPress={onOpenExpected} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    padding: spacing.sm,
  },
  selectedTile: { backgroundColor: colors.text },
  tile: {
    alignItems: 'center',
    borderColor: colors.fieldBorder,
    borderRadius: radii.photo,
    borderWidth: 1,
    flexBasis: '30%',
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
}));
