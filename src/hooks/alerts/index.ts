export * from './useAlertActions';
export * from './useAlertSyncState';
export * from './useOpenedPushNavigation';
export * from './useSupervisorAlert';
