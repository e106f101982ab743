import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import History from 'lucide-react-native/icons/history';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components';
import { DashboardScreen } from '@/screens/Dashboard';
import { HistoryScreen } from '@/screens/History';
import { IncidentListScreen } from '@/screens/Incidents';
import { SettingsScreen } from '@/screens/Settings';
import { InsideScreen } from '@/screens/Visits';

import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

// In the order of the screens below.
const TABS = [
  { icon: LayoutDashboard, key: 'dashboard' },
  { icon: Users, key: 'inside' },
  { icon: History, key: 'history' },
  { icon: FileExclamationPoint, key: 'incidents' },
  { icon: Settings, key: 'settings' },
] as const;

function NavigatorTabBar({ navigation, state }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <TabBar
      activeIndex={state.index}
      onSelect={(index) => navigation.navigate(state.routeNames[index] ?? 'Dashboard')}
      tabs={TABS.map((tab) => ({ ...tab, label: t(`tabs.${tab.key}`) }))}
    />
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <NavigatorTabBar {...props} />}
    >
      <Tabs.Screen component={DashboardScreen} name="Dashboard" />
      <Tabs.Screen component={InsideScreen} name="Inside" />
      <Tabs.Screen component={HistoryScreen} name="History" />
      <Tabs.Screen component={IncidentListScreen} name="Incidents" />
      <Tabs.Screen component={SettingsScreen} name="Settings" />
    </Tabs.Navigator>
  );
}
