module.exports = {
  dependencies: {
    // Sentry's native SDKs cache reports on disk and send them after consent is withdrawn.
    '@sentry/react-native': { platforms: { android: null, ios: null } },
    // Android draws an opaque surface instead of a blur.
    '@react-native-community/blur': { platforms: { android: null } },
  },
};
