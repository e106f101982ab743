export * from './useDraft';
export * from './useNowMs';
export * from './useRuntime';
export * from './useRuntimeStartup';
export * from './useStoreSelector';
export * from './useTimeFormatter';
