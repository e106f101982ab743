export * from './useManualSync';
export * from './usePreferences';
