export * from './atoms';
export * from './molecules';
export * from './organisms';
export * from './PanicSlotContext';
export * from './templates';
