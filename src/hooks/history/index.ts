export * from './useHistoryEvents';
export * from './useHistoryFilters';
