import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme';

import { maxFontScales, spacing, typography } from '@/assets/theme';
import { formatNumber } from '@/utils';

import type { IconComponent } from '../../atoms';

import { AppText, Card, IconDisc, Skeleton } from '../../atoms';

interface CounterCardProps {
  /** Null until the counted records have been downloaded. */
  count: number | null;
  icon: IconComponent;
  /** Moves the icon to the corner, which leaves the label the full width. */
  isCompact: boolean;
  isOffline: boolean;
  label: string;
  onPress: () => void;
  tone: Tone;
}

export function CounterCard({
  count,
  icon,
  isCompact,
  isOffline,
  label,
  onPress,
  tone,
}: CounterCardProps): ReactElement {
  const { i18n, t } = useTranslation(['dashboard', 'common']);
  const countText = count === null ? null : formatNumber(count, i18n.language);
  const isLoading = count === null && !isOffline;
  const unknownText = isOffline ? t('counters.unavailable') : t('common:states.loading');

  return (
    <Card
      aria-busy={isLoading}
      aria-label={`${label}: ${countText ?? unknownText}`}
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <View style={styles.text}>
        {isLoading ? (
          <View style={styles.skeleton}>
            <Skeleton height={24} width={44} />
          </View>
        ) : (
          <AppText variant="counter">{countText ?? '–'}</AppText>
        )}
        <AppText maxFontSizeMultiplier={maxFontScales.compact} tone="secondary" variant="subtitle">
          {label}
        </AppText>
      </View>
      <View style={isCompact && styles.corner}>
        <IconDisc icon={icon} size={isCompact ? 30 : 36} tone={tone} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  compactCard: { alignItems: 'flex-start', paddingBottom: 5, paddingTop: 3 },
  corner: { position: 'absolute', right: 10, top: 6 },
  skeleton: { height: typography.counter.lineHeight, justifyContent: 'center' },
  text: { alignSelf: 'flex-start', flex: 1 },
});
