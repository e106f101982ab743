import type { ReactElement } from 'react';

import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { maxFontScales, radii, sizes, spacing } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

import { AppText, Icon } from '../../atoms';
import { useHoldGesture } from './useHoldGesture';

export type PanicControlVariant = 'dashboard' | 'floating' | 'header';

interface PanicHoldControlProps {
  onHold: () => void;
  /** Called for a press that ends before the hold completes. */
  onTap: () => void;
  variant: PanicControlVariant;
}

const VARIANT_CONTENT = {
  dashboard: { iconSize: 24, maxFontScale: maxFontScales.compact, textVariant: 'header' },
  floating: { iconSize: 22, maxFontScale: 1.1, textVariant: 'caption' },
  header: { iconSize: 16, maxFontScale: maxFontScales.header, textVariant: 'caption' },
} as const;

/** How far the finger may slide off the control before the hold ends. */
const PRESS_RETENTION_OFFSET = 48;

export function PanicHoldControl({ onHold, onTap, variant }: PanicHoldControlProps): ReactElement {
  const { t } = useTranslation('panic');
  const styles = useStyles();
  const { handlers, progress } = useHoldGesture(onHold, onTap);
  const fillScale = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.value }] }));
  const { iconSize, maxFontScale, textVariant } = VARIANT_CONTENT[variant];

  return (
    <Pressable
      {...handlers}
      accessibilityActions={[{ label: t('control.action'), name: 'activate' }]}
      accessibilityHint={t('control.screenReaderHint')}
      aria-label={t('title')}
      cancelable={false}
      onAccessibilityAction={onHold}
      onAccessibilityTap={onHold}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      role="button"
      style={styles.target}
    >
      <View style={[styles.surface, styles[variant]]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillScale]} />
        <Icon icon={Siren} size={iconSize} tone="onFill" />
        <AppText
          maxFontSizeMultiplier={maxFontScale}
          style={styles.title}
          tone="onFill"
          variant={textVariant}
          weight="bold"
        >
          {t('title')}
        </AppText>
        {variant === 'dashboard' && (
          <AppText
            maxFontSizeMultiplier={maxFontScale}
            style={styles.hint}
            tone="onFill"
            variant="subtitle"
            weight="medium"
          >
            {t('control.holdHint')}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dashboard: {
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
  },
  fill: { backgroundColor: colors.panicHold, transformOrigin: 'left' },
  floating: {
    borderRadius: radii.full,
    boxShadow: `0 4px 12px ${colors.shadow}`,
    height: sizes.floatingButton,
    width: sizes.floatingButton,
  },
  header: {
    borderRadius: radii.full,
    flexDirection: 'row',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
  },
  hint: { flexShrink: 1 },
  surface: {
    alignItems: 'center',
    backgroundColor: colors.panic,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  title: { flexShrink: 0 },
}));
