export * from './useExpectedPasses';
