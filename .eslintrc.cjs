const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Shipped code must not import from dev/, test/ or bench/.',
};
const FIREBASE = {
  group: ['/firebase', '/firebase-admin', '/firebase-functions'],
  message:
    'Only src/services/{firebase,session,sync,native} and functions/src import Firebase.',
};
const NATIVE_CODE = {
  group: [
    '**/native/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sentry/*',
    'react-native-device-info',
    'react-native-geolocation-service',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-modal-datetime-picker',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message:
    'index.js passes native adapters to App; read them with useServices().',
};
const SYNC_LAYER = {
  group: [
    '**/services/sync/*',
    '**/services/session/*',
    '**/services/firebase/*',
  ],
  message: 'Screens and components reach data through src/services/api.',
};
const APP_AND_SERVER_CODE = {
  group: ['react', 'react-*', '**/src/**'],
  message: 'functions/domain must stay free of app and server code.',
};

function restrictImports(...patterns) {
  const paths = [
    {
      name: 'lucide-react-native',
      message: 'Import lucide-react-native/icons/NAME; the barrel adds 1.9 MB.',
    },
  ];
  return {
    'no-restricted-imports': [
      'error',
      { paths, patterns: [DEVELOPMENT_CODE, ...patterns] },
    ],
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', '!.eslintrc.cjs'],
  rules: {
    'no-unused-vars': 'error',
    'no-empty': 'error',
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    { files: ['*.jsx', '*.cjs'], parser: '@babel/eslint-parser' },
    {
      files: ['functions/**', 'dev/**', 'test/**', 'bench/**', '*.cjs'],
      env: { node: true },
    },
    { files: ['dev/preview/**'], env: { browser: true } },
    {
      files: ['test/**'],
      env: { jest: true },
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect*', 'assert*'] },
        ],
      },
    },
    {
      files: ['App.jsx', 'src/**'],
      rules: restrictImports(NATIVE_CODE, FIREBASE),
    },
    {
      files: ['src/{screens,components,navigation}/**'],
      rules: restrictImports(NATIVE_CODE, FIREBASE, SYNC_LAYER),
    },
    {
      files: ['src/services/{firebase,session,sync}/**'],
      rules: restrictImports(NATIVE_CODE),
    },
    {
      files: ['./index.js', 'src/services/native/**', 'functions/**'],
      rules: restrictImports(),
    },
    {
      files: ['functions/domain/**'],
      rules: restrictImports(FIREBASE, APP_AND_SERVER_CODE),
    },
  ],
};
