import type { ReactElement } from 'react';

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useTheme } from '@/context/ThemeContext';
import { useOpenedPushNavigation } from '@/hooks/alerts/useOpenedPushNavigation';
import { useStoreSelector } from '@/hooks/app';
import { AlertsScreen, SupervisorAlertScreen } from '@/screens/Alerts';
import { ExpectedScreen } from '@/screens/Expected';
import { PassResultScreen, ScannerScreen } from '@/screens/Gate';
import { EventDetailScreen } from '@/screens/History';
import { IncidentDetailScreen, IncidentFormScreen } from '@/screens/Incidents';
import { PhotoViewerScreen } from '@/screens/Photos';
import { LockScreen, SignInScreen, SignOutScreen } from '@/screens/Session';
import { PendingItemsScreen } from '@/screens/Settings';
import { ExitScreen } from '@/screens/Visits';
import { ManualEntryScreen, WalkInScreen } from '@/screens/WalkIn';
import { WatchlistScreen } from '@/screens/Watchlist';
import { selectHasSupervisorRights, selectSessionPhase } from '@/store';

import type { StackRoutes } from './routes';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A screen exists only while the session and role allow it, so a lock unmounts all site data. */
export function RootNavigator(): ReactElement {
  const phase = useStoreSelector(selectSessionPhase);
  const hasSupervisorRights = useStoreSelector(selectHasSupervisorRights);
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const { colors, scheme } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);
  useOpenedPushNavigation(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {phase === 'signed_out' && <Stack.Screen component={SignInScreen} name="SignIn" />}
        {phase !== 'signed_out' && phase !== 'active' && (
          <Stack.Screen component={LockScreen} name="Lock" options={{ animation: 'none' }} />
        )}
        {phase === 'active' && (
          <>
            <Stack.Screen component={TabNavigator} name="Tabs" />
            <Stack.Screen
              component={ScannerScreen}
              name="Scanner"
              options={{ animation: 'none' }}
            />
            <Stack.Screen
              component={PassResultScreen}
              name="PassResult"
              options={{ animation: 'none' }}
            />
            <Stack.Screen component={ExitScreen} name="Exit" />
            <Stack.Screen component={ManualEntryScreen} name="ManualEntry" />
            <Stack.Screen component={WalkInScreen} name="WalkIn" />
            <Stack.Screen component={ExpectedScreen} name="Expected" />
            <Stack.Screen component={EventDetailScreen} name="EventDetail" />
            <Stack.Screen
              component={PhotoViewerScreen}
              name="PhotoViewer"
              options={{ animation: 'fade' }}
            />
            <Stack.Screen component={IncidentFormScreen} name="IncidentForm" />
            <Stack.Screen component={IncidentDetailScreen} name="IncidentDetail" />
            <Stack.Screen component={AlertsScreen} name="Alerts" />
            <Stack.Screen component={PendingItemsScreen} name="PendingItems" />
            <Stack.Screen component={SignOutScreen} name="SignOut" />
          </>
        )}
        {phase === 'active' && hasSupervisorRights && (
          <>
            <Stack.Screen component={SupervisorAlertScreen} name="SupervisorAlert" />
            <Stack.Screen component={WatchlistScreen} name="Watchlist" />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
