import { waitFor } from '@testing-library/react-native';

/** Resolves with the `{ html, fileName }` that the app sent to the share sheet of `phone`. */
export async function waitForSharedDocument(phone) {
  const { sharePdf } = phone.services.documentSharing;
  await waitFor(() => expect(sharePdf).toHaveBeenCalledTimes(1));
  return sharePdf.mock.calls[0][0];
}
