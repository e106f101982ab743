export * from './ExpectedScreen';
