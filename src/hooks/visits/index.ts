export * from './useExitForm';
export * from './useExitMessages';
export * from './useInsideList';
