export * from './PanicControl';
export * from './PanicLayer';
