export * from './useCameraActivity';
export * from './useCameraPermission';
export * from './useCodeForm';
export * from './useCodeHandler';
export * from './usePassCacheAge';
export * from './usePassDecision';
export * from './useResultBanner';
export * from './useScan';
