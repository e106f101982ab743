export * from './ManualEntryScreen';
export * from './OpenWalkIns';
export * from './WalkInScreen';
