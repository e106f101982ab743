export * from './PhotoField';
export * from './PhotoThumbnail';
export * from './PhotoViewerScreen';
