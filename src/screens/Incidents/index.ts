export * from './IncidentDetailScreen';
export * from './IncidentFormScreen';
export * from './IncidentListScreen';
