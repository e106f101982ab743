import type { ReactElement } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/assets/theme';

import { radii, spacing } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';
import { useScreenReaderMessage } from '@/utils';

import type { IconComponent } from '../atoms';

import { AppText, Icon } from '../atoms';

export type ResultBannerStatus = 'checking' | 'danger' | 'success' | 'warning';

interface ResultBannerProps {
  detail?: string;
  /** Replaces the default icon of `status`. */
  icon?: IconComponent;
  status: ResultBannerStatus;
  title: string;
}

const ICON_SIZE = 52;

const STATUS_STYLES: Record<
  ResultBannerStatus,
  { content: ColorName; fill: ColorName; statusIcon?: IconComponent }
> = {
  checking: { content: 'text', fill: 'divider' },
  danger: { content: 'onFill', fill: 'dangerFill', statusIcon: CircleX },
  success: { content: 'onBrightFill', fill: 'successFill', statusIcon: CircleCheck },
  warning: { content: 'onBrightFill', fill: 'warningFill', statusIcon: CloudOff },
};

/** A result in large type. Each new title is announced to screen readers. */
export function ResultBanner({ detail, icon, status, title }: ResultBannerProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, statusIcon } = STATUS_STYLES[status];
  const shownIcon = icon ?? statusIcon;
  useScreenReaderMessage(title);

  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
      testID={`result-banner-${status}`}
    >
      {shownIcon ? (
        <Icon icon={shownIcon} size={ICON_SIZE} tone={content} />
      ) : (
        <ActivityIndicator
          aria-hidden
          color={colors[content]}
          size="large"
          style={styles.spinner}
        />
      )}
      <View style={styles.text}>
        <AppText tone={content} variant="banner">
          {title}
        </AppText>
        {detail ? (
          <AppText tone={content} variant="subtitle" weight="semibold">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 90,
    padding: spacing.lg,
  },
  spinner: { width: ICON_SIZE },
  text: { flex: 1 },
});
