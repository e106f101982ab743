import type { ReactElement } from 'react';

import LogOut from 'lucide-react-native/icons/log-out';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import type { TabRouteProps } from '@/navigation/routes';

import { AppText, SectionTitle, SettingsRow, TabScreen } from '@/components';
import { ProfileCard } from '@/components/organisms/session';
import { useRuntime, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { useSessionExpiry } from '@/hooks/session';
import { selectHasSupervisorRights, selectSessionUser, selectSite } from '@/store';

import { PermissionRows } from './PermissionRows';
import { PreferenceRows } from './PreferenceRows';
import { SyncRows } from './SyncRows';

export function SettingsScreen({ navigation }: TabRouteProps<'Settings'>): ReactElement | null {
  const { t } = useTranslation(['settings', 'session', 'common']);
  const { device } = useRuntime();
  const { formatTime } = useTimeFormatter();
  const { expiresAt } = useSessionExpiry();
  const user = useStoreSelector(selectSessionUser);
  const site = useStoreSelector(selectSite);
  const hasSupervisorRights = useStoreSelector(selectHasSupervisorRights);

  if (!user) {
    return null;
  }

  const roleAndSite = [t(`common:roles.${user.role}`), site?.name].filter(Boolean).join(' · ');

  return (
    <TabScreen title={t('common:tabs.settings')}>
      <ProfileCard
        details={[roleAndSite, t('signedInUntil', { time: formatTime(expiresAt) })]}
        name={user.displayName}
      />
      <SectionTitle title={t('sections.sync')} />
      <SyncRows onOpenPending={() => navigation.navigate('PendingItems')} />
      {hasSupervisorRights && (
        <>
          <SectionTitle title={t('sections.site')} />
          <SettingsRow
            hasChevron
            icon={ShieldAlert}
            onPress={() => navigation.navigate('Watchlist')}
            subtitle={t('watchlist.subtitle')}
            title={t('watchlist.title')}
          />
        </>
      )}
      <SectionTitle title={t('sections.phone')} />
      <PreferenceRows />
      <SectionTitle title={t('sections.permissions')} />
      <PermissionRows />
      <SettingsRow
        icon={LogOut}
        onPress={() => navigation.navigate('SignOut')}
        title={t('session:signOut.action')}
        tone="danger"
      />
      <AppText isCentered tone="secondary" variant="caption">
        {t('version', { version: device.appVersion })}
      </AppText>
    </TabScreen>
  );
}
