import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StaffMember } from '@domain';

import { maxFontScales, spacing } from '@/assets/theme';

import { AppText, Avatar } from '../../atoms';

interface DashboardHeaderProps {
  badge: ReactNode;
  /** Omits the avatar, which leaves the width to the name and the role. */
  isCompact: boolean;
  /** Undefined until the site has been downloaded. */
  siteName: string | undefined;
  user: StaffMember;
}

export function DashboardHeader({
  badge,
  isCompact,
  siteName,
  user,
}: DashboardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const textProps = { maxFontSizeMultiplier: maxFontScales.header, numberOfLines: 2 };
  return (
    <View style={styles.header}>
      {!isCompact && <Avatar name={user.displayName} size={48} />}
      <View style={styles.text}>
        <AppText {...textProps} role="heading" variant="header">
          {siteName ?? t('appName')}
        </AppText>
        <AppText {...textProps} tone="secondary" variant="subtitle">
          {user.displayName} · {t(`roles.${user.role}`)}
        </AppText>
      </View>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1 },
});
