import { NativeModules } from 'react-native';

/** The react-native-keychain module in memory. Its contents are `passwordsByService`. */
export function createFakeKeychain() {
  // The real module, which supplies the enums, loads only if its native module exists.
  NativeModules.RNKeychainManager = {};
  const { ACCESSIBLE, STORAGE_TYPE } = jest.requireActual(
    'react-native-keychain',
  );
  const passwordsByService = new Map();
  return {
    ACCESSIBLE,
    STORAGE_TYPE,
    passwordsByService,
    getGenericPassword: jest.fn(
      async ({ service }) =>
        passwordsByService.has(service) && {
          password: passwordsByService.get(service),
        },
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      passwordsByService.set(service, password);
    }),
    resetGenericPassword: async ({ service }) =>
      passwordsByService.delete(service),
  };
}
