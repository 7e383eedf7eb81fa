const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // functions/domain must resolve its libraries from the app's node_modules, or they ship twice.
    blockList: [/[/\\]functions[/\\]node_modules[/\\].*/],
  },
});

// Adds the debug id that pairs a bundle with its source map, and omits Sentry's browser widgets.
module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
