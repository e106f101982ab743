export * from './useSignInForm';
