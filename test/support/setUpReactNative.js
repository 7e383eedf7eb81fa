import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The emulator starts a process for a function's first call, which takes seconds.
configure({ asyncUtilTimeout: 30_000 });

// Real network responses update the tree at any time, outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
