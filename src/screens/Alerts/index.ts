export * from './AlertsScreen';
export * from './SupervisorAlertScreen';
