export * from './useDraft';
export * from './useNowMs';
export * from './useOpenSettings';
export * from './usePermission';
export * from './useRuntime';
export * from './useRuntimeStartup';
export * from './useStoreSelector';
export * from './useTimeFormatter';
