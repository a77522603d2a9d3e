module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['SMULTRON_API_URL', 'SMULTRON_MAPBOX_TOKEN', 'SMULTRON_SENTRY_DSN'] },
    ],
    'react-native-worklets/plugin',
  ],
};
