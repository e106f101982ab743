export * from './EventDetailScreen';
export * from './HistoryScreen';
