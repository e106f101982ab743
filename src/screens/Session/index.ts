export * from './LockScreen';
export * from './SessionNotices';
export * from './SignInScreen';
export * from './SignOutScreen';
