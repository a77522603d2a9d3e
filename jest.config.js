const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@d11',
  '@gorhom',
  '@rnmapbox',
  '@sentry',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/apps/mobile/src', '<rootDir>/tests'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: '<rootDir>/tests/support/resolver.js',
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: './apps/mobile/babel.config.js' }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpLibraries.js'],
  testTimeout: 60_000,
};
