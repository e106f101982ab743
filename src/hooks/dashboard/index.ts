export * from './useDashboard';
