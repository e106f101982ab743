export { useHasIncidentDraft } from './useIncidentDraft';
export * from './useIncidentForm';
export * from './useIncidentList';
export * from './useResolutionForm';
export * from './useStatusChange';
