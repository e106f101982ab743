export * from './CredentialFields';
export * from './ProfileCard';
export * from './ShiftFiguresCard';
export * from './UnsyncedSignOutSheet';
