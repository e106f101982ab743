export * from './PassResultScreen';
export * from './ScannerScreen';
