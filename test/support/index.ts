export * from './accounts';
export * from './adminServices';
export * from './cleanup';
export * from './createSiteFixture';
export * from './pushes';
export * from './waitUntil';
