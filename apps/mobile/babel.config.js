const { INLINED_SETTING_NAMES } = require('./buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: INLINED_SETTING_NAMES }],
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
