export * from './AccessEventList';
export * from './AccessEventRow';
export * from './EventFacts';
export * from './EventSummary';
export * from './HistoryFilterBar';
export * from './HistoryStates';
