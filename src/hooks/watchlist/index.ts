export * from './useWatchlistForm';
export * from './useWatchlistMatches';
export * from './useWatchlistRemoval';
