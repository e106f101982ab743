// Metro resolves this module to the file of the platform that it bundles.
export { ScannerView } from './ScannerView.ios';
