export * from './WatchlistScreen';
