export * from './BottomSheet';
export * from './ConfirmSheet';
export * from './FloatingMessageProvider';
export type { FloatingMessage } from './FloatingMessageView';
export * from './OptionSheet';
export * from './TabBar';
