import type { ReactElement } from 'react';

import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import LogOut from 'lucide-react-native/icons/log-out';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '@/assets/theme';

import { AppText, Card, Icon, IconDisc } from '../../atoms';

const ACTIONS = [
  { icon: UserPlus, name: 'manualEntry' },
  { icon: LogOut, name: 'logExit' },
  { icon: FileExclamationPoint, name: 'incident' },
] as const;

interface ActionTilesProps {
  isCompact: boolean;
  onPress: Record<(typeof ACTIONS)[number]['name'], () => void>;
}

export function ActionTiles({ isCompact, onPress }: ActionTilesProps): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <View style={styles.row}>
      {ACTIONS.map(({ icon, name }) => (
        <Card
          aria-label={t(`actions.${name}`)}
          key={name}
          onPress={onPress[name]}
          style={[styles.tile, isCompact && styles.compact]}
        >
          {isCompact ? (
            <Icon icon={icon} size={22} tone="accent" />
          ) : (
            <IconDisc icon={icon} size={44} />
          )}
          <View style={styles.label}>
            {/* The limit keeps the longest word within a third of a narrow screen. */}
            <AppText
              isCentered
              maxFontSizeMultiplier={maxFontScales.compact}
              variant={isCompact ? 'caption' : 'subtitle'}
              weight="semibold"
            >
              {t(`actions.${name}`)}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  label: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 14,
  },
});
