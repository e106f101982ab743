export * from './InsideEmptyState';
export * from './VisitCard';
export * from './VisitRow';
