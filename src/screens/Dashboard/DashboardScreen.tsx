import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TabRouteProps } from '@/navigation/routes';

import { spacing } from '@/assets/theme';
import { Notice, TabScreen } from '@/components';
import {
  ActionTiles,
  CounterGrid,
  DashboardHeader,
  ScanButton,
  SupervisorAlertCounter,
  SyncBadge,
} from '@/components/organisms/dashboard';
import { useDashboard } from '@/hooks/dashboard';
import { useDoubleExitMessage } from '@/hooks/visits';
import { PanicControl } from '@/screens/Panic';
import { SessionNotices } from '@/screens/Session';
import { OpenWalkIns } from '@/screens/WalkIn';
import { useIsShortScreen } from '@/utils';

import { RecentActivity } from './RecentActivity';

export function DashboardScreen({ navigation }: TabRouteProps<'Dashboard'>): ReactElement {
  const { t } = useTranslation('dashboard');
  const { counts, siteName, syncStatus, user } = useDashboard();
  const isCompact = useIsShortScreen();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(Infinity);
  useDoubleExitMessage();

  const openAlerts = (): void => navigation.navigate('Alerts');
  const openInside = (): void => navigation.navigate('Inside');
  const badge = <SyncBadge {...syncStatus} onPress={() => navigation.navigate('PendingItems')} />;

  return (
    <TabScreen contentStyle={styles.screen} hasPanicControl={false} isScrollable={false}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.column}
        // Also applies to the renewal sheet, whose touches pass through its React ancestors.
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        style={styles.viewport}
        testID="dashboard-viewport"
      >
        <View
          onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}
          style={styles.column}
          testID="dashboard-summary"
        >
          {user && (
            <DashboardHeader badge={badge} isCompact={isCompact} siteName={siteName} user={user} />
          )}
          <SessionNotices />
          {syncStatus.isOffline && counts.visitorsInside === null && (
            <Notice icon={CloudOff} message={t('notDownloaded')} tone="warning" />
          )}
          <OpenWalkIns />
          <CounterGrid
            counts={counts}
            isCompact={isCompact}
            isOffline={syncStatus.isOffline}
            onPress={{
              activeAlerts: openAlerts,
              entriesToday: () => navigation.navigate('History', { todayMovement: 'entry' }),
              exitsToday: () => navigation.navigate('History', { todayMovement: 'exit' }),
              visitorsInside: openInside,
            }}
          />
          {counts.supervisorAlerts !== null && (
            <SupervisorAlertCounter count={counts.supervisorAlerts} onPress={openAlerts} />
          )}
        </View>
        <RecentActivity availableHeight={viewportHeight - summaryHeight - spacing.md} />
      </ScrollView>
      <ScanButton
        isCompact={isCompact}
        onPress={() => navigation.navigate('Scanner', { purpose: 'entry' })}
      />
      <ActionTiles
        isCompact={isCompact}
        onPress={{
          incident: () => navigation.navigate('IncidentForm'),
          logExit: openInside,
          manualEntry: () => navigation.navigate('ManualEntry'),
        }}
      />
      <PanicControl variant="dashboard" />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  screen: { paddingBottom: spacing.lg },
  viewport: { flex: 1 },
});
