export * from './DashboardPanicButton';
export * from './PanicLayer';
