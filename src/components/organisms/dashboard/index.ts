export * from './ActionTiles';
export * from './CounterGrid';
export * from './DashboardHeader';
export * from './ScanButton';
export * from './SupervisorAlertRow';
export * from './SyncBadge';
