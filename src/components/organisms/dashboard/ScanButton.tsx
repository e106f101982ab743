import type { ReactElement } from 'react';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

import { AppText, Icon, PressableArea } from '../../atoms';

interface ScanButtonProps {
  isCompact: boolean;
  onPress: () => void;
}

export function ScanButton({ isCompact, onPress }: ScanButtonProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  return (
    <PressableArea
      accessibilityHint={t('actions.scanHint')}
      aria-label={t('actions.scan')}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact]}
    >
      <Icon icon={ScanLine} size={isCompact ? 36 : 44} tone="onFill" />
      <View style={styles.text}>
        <AppText tone="onFill" variant="title">
          {t('actions.scan')}
        </AppText>
        {!isCompact && (
          <AppText tone="onFill" variant="subtitle" weight="medium">
            {t('actions.scanHint')}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} size={sizes.headerIcon} tone="onFill" />
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    backgroundColor: colors.accentFill,
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.lg,
    minHeight: 96,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  compact: { minHeight: 68 },
  text: { flex: 1 },
}));
