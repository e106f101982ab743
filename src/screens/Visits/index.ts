export * from './ExitScreen';
export * from './InsideScreen';
