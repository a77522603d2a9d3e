const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// The CommonJS builds of these packages load every React Native module eagerly, which fails in
// Jest. Metro resolves them to their source, and so does this resolver.
const SOURCE_PACKAGES = ['@gorhom/bottom-sheet', 'react-native-reorderable-list'];

// React Native's Jest setup mocks subpaths that its `exports` field does not list.
function removeReactNativeExports(manifest) {
  return manifest.name === 'react-native' ? { ...manifest, exports: undefined } : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(SOURCE_PACKAGES.includes(request) ? `${request}/src/index` : request, {
    ...options,
    packageFilter: removeReactNativeExports,
  });
