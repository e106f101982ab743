import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccessEvent, Movement } from '@domain';

export type TabRoutes = {
  Dashboard: undefined;
  /** `todayMovement` opens today's events of that movement. */
  History: { todayMovement: Movement } | undefined;
  Incidents: undefined;
  Inside: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Alerts: undefined;
  EventDetail: { event: AccessEvent };
  Exit: { visitId: string };
  Expected: undefined;
  IncidentDetail: { incidentId: string };
  IncidentForm: undefined;
  Lock: undefined;
  /** `passId` is an expected visitor's pass. `unitId` and `visitorName` only fill in the form. */
  ManualEntry: { passId?: string; unitId?: string; visitorName?: string } | undefined;
  PassResult: { code: string; isTyped?: boolean };
  PendingItems: undefined;
  PhotoViewer: { photoKey: string };
  /** `codeToEdit` opens "Type code" with that text. */
  Scanner: { codeToEdit?: string; purpose: 'entry' | 'exit' };
  SignIn: undefined;
  SignOut: undefined;
  SupervisorAlert: { alertId: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  WalkIn: { walkInId: string };
  Watchlist: undefined;
};

/** The type argument of `useNavigation`. */
export type AppNavigation = NativeStackNavigationProp<StackRoutes>;

export type StackRouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabRouteProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
