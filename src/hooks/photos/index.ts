export * from './usePhoto';
export * from './usePhotoField';
