export * from './useManualSync';
export * from './usePermissionSetting';
export * from './usePreferences';
