export * from './WatchlistEmptyState';
export * from './WatchlistOfflineNotice';
export * from './WatchlistRow';
export * from './WatchlistWarning';
