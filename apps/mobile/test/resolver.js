// Jest takes one resolver, and both React Native and Worklets need theirs.
const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

module.exports = function resolveModule(request, options) {
  const { defaultResolver } = options;
  return resolveForWorklets(request, {
    ...options,
    defaultResolver: (modulePath, workletsOptions) =>
      resolveForReactNative(modulePath, { ...workletsOptions, defaultResolver }),
  });
};
