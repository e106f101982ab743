import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StaffMember } from '@domain';

import { spacing } from '@/assets/theme';

import { AppText, Avatar } from '../../atoms';

interface DashboardHeaderProps {
  badge: ReactNode;
  /** Undefined until the site has been downloaded. */
  siteName: string | undefined;
  user: StaffMember;
}

export function DashboardHeader({ badge, siteName, user }: DashboardHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Avatar name={user.displayName} size={48} />
      <View style={styles.text}>
        <AppText numberOfLines={2} role="heading" variant="header">
          {siteName ?? t('appName')}
        </AppText>
        <AppText numberOfLines={1} tone="secondary" variant="subtitle">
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
