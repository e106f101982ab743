export * from './PhotoPrompt';
export * from './photoStates';
export * from './PhotoTile';
export * from './PhotoTileRow';
export * from './TakenPhotoCard';
export * from './ZoomablePhoto';
