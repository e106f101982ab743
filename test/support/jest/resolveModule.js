const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

// Auth keeps its React Native build, which has `getReactNativePersistence`. The other Firebase
// packages need their Node builds: Firestore's React Native build requires XMLHttpRequest.
const AUTH_PACKAGE = '@firebase/auth';

module.exports = function resolveModule(request, options) {
  const conditions =
    request === AUTH_PACKAGE
      ? options.conditions
      : [...(options.conditions ?? ['require', 'default']), 'node'];

  return resolveReanimated(request, {
    ...options,
    conditions,
    defaultResolver: (path, pathOptions) =>
      resolveReactNative(path, { ...pathOptions, defaultResolver: options.defaultResolver }),
  });
};
