const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const path = require('node:path');

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../../node_modules'), path.resolve(__dirname, '../../packages')],
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
