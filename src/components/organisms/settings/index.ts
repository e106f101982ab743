export * from './PendingActionCard';
