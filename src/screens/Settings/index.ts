export * from './PendingItemsScreen';
export * from './SettingsScreen';
