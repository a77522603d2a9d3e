const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const { INLINED_SETTING_NAMES, validateReleaseSettings } = require('./buildSettings');

const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  // npm hoists the workspace's packages to the repository root.
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
  // Metro's cache ignores the environment, and would keep serving previously inlined values.
  cacheVersion: JSON.stringify(INLINED_SETTING_NAMES.map((name) => process.env[name])),
  transformer: {
    babelTransformerPath: require.resolve('./metro.transformer'),
    // Metro calls this once for each bundle, before it transforms any file.
    getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev) {
        validateReleaseSettings(process.env);
      }
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependencies);
    },
  },
});

// Adds the debug ids that match a report to its source map.
// An options file would start Sentry before the user's consent is known.
module.exports = withSentryConfig(config, { optionsFile: false });
