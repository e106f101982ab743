export * from './BannerLayout';
export * from './PanicBanner';
export * from './PanicCountdown';
export * from './PanicHoldControl';
export * from './PanicSteps';
export * from './PanicSummary';
export * from './statusAppearance';
