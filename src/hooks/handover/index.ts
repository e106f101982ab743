export * from './useHandoverForm';
export * from './useUnreadHandoverNote';
