import { registerApiKey } from '../../functions/src/erp/apiKeys.js';

// A key that exists only in the Firestore emulator.
export const TEST_API_KEY = 'buckram-demo-key';

export function seedApiKey(adminServices) {
  return registerApiKey(
    { ...adminServices, now: new Date().toISOString() },
    { key: TEST_API_KEY, name: 'Test key' },
  );
}
