const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** Jest accepts one resolver; React Native and Reanimated each need their own. */
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    defaultResolver: (path, nestedOptions) =>
      resolveReactNative(path, { ...nestedOptions, defaultResolver: options.defaultResolver }),
  });
