export * from './ScreenBody';
export * from './StackScreen';
export * from './TabScreen';
