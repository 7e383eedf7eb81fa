const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // functions/domain must resolve its libraries from the app's node_modules, or they ship twice.
    blockList: [/[/\\]functions[/\\]node_modules[/\\].*/],
  },
});
