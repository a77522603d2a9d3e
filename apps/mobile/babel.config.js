const { version: runtimeVersion } = require('@babel/runtime/package.json');

const { INLINED_SETTING_NAMES } = require('./buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: INLINED_SETTING_NAMES }],
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      // Unless it knows the runtime's version, Babel copies its newer helpers into every module.
      presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
    },
  },
};
