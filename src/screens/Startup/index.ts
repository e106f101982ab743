export * from './CrashBoundary';
export * from './StartupScreen';
