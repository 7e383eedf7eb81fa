// Packages that publish ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@firebase/util/dist/postinstall',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
];

const commonOptions = {
  transform: { '\\.(js|jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};

module.exports = {
  // Test files share one set of emulators and reset it, so they run one at a time.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
    },
    {
      ...commonOptions,
      displayName: 'react-native',
      testMatch: ['<rootDir>/test/**/*.test.jsx'],
      preset: '@react-native/jest-preset',
      // The Node builds of the Firebase SDK can reach the emulators from Jest.
      testEnvironment: 'node',
      testEnvironmentOptions: {
        customExportConditions: ['node', 'require', 'react-native'],
      },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.js'],
    },
  ],
};
