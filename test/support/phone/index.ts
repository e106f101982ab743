export * from './actions';
export * from './createPhone';
export * from './renderApp';
