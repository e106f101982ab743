export * from './useBiometricAvailability';
export * from './useBiometricUnlock';
export * from './useSessionExpiry';
export * from './useSignInForm';
export * from './useSignOut';
