export * from './CredentialFields';
export * from './ProfileCard';
export * from './ShiftFiguresCard';
