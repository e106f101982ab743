export * from './useCameraPause';
export * from './useCodeForm';
export * from './useCodeHandler';
export * from './useFinishEntry';
export * from './usePassCacheAge';
export * from './usePassDecision';
export * from './useResultBanner';
export * from './useScan';
