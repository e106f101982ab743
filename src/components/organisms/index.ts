export * from './BottomSheet';
export * from './ConfirmSheet';
export * from './FloatingMessageProvider';
export * from './OptionSheet';
export * from './TabBar';
