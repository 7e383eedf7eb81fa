import axios from 'axios';
import { createMediaStore } from '../../src/services/api/createMediaStore.js';

jest.mock('axios', () => jest.fn().mockResolvedValue({ data: {} }));

test('uploads an ArrayBuffer, because axios sends a React Native Blob as JSON', async () => {
  const mediaStore = createMediaStore({
    auth: { authStateReady: async () => {} },
    getFunctionUrl: functionName => `https://buckram.example/${functionName}`,
  });

  await mediaStore.upload('data:image/jpeg;base64,/9j/', 'proof');

  const [{ data }] = axios.mock.lastCall;
  expect([...new Uint8Array(data)]).toEqual([0xff, 0xd8, 0xff]);
});
