export * from './CredentialFields';
