import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createKeychainStorage } from '../../src/services/native/createKeychainStorage.js';

jest.mock('react-native-keychain', () =>
  require('../fakes/createFakeKeychain.js').createFakeKeychain(),
);

const reportError = jest.fn();
const storage = createKeychainStorage({ reportError });

test('keeps a value for each key', async () => {
  await storage.setItem('first', 'A');
  await storage.setItem('second', 'B');
  expect(await storage.getItem('first')).toBe('A');
});

test('returns null for a removed key', async () => {
  await storage.setItem('removed', 'A');
  await storage.removeItem('removed');
  expect(await storage.getItem('removed')).toBeNull();
});

test('stores values for this phone only and without a biometric prompt', async () => {
  await storage.setItem('user', 'A');
  expect(setGenericPassword).toHaveBeenLastCalledWith('firebase-auth', 'A', {
    service: 'user',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('reports an unreadable value and treats it as missing', async () => {
  const error = new Error('Decryption failed');
  getGenericPassword.mockRejectedValueOnce(error);
  expect(await storage.getItem('unreadable')).toBeNull();
  expect(reportError).toHaveBeenCalledWith(error);
});

test('rejects when a value cannot be stored', async () => {
  setGenericPassword.mockRejectedValueOnce(new Error('Keystore unavailable'));
  await expect(storage.setItem('user', 'A')).rejects.toThrow(
    'Keystore unavailable',
  );
});
