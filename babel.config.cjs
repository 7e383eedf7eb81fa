module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { quiet: true }],
    // Reanimated requires this plugin to be last.
    'react-native-worklets/plugin',
  ],
};
