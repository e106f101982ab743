export * from './createThemedStyles';
export * from './format';
export * from './timeFormatter';
export * from './useExclusivePress';
export * from './useIsLargeText';
export * from './useIsShortScreen';
export * from './useScreenReaderMessage';
