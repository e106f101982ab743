export * from './ActionTiles';
export * from './CounterGrid';
export * from './DashboardHeader';
export * from './ScanButton';
export * from './SupervisorAlertCounter';
export * from './SyncBadge';
