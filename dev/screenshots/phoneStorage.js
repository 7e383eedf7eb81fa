import { getPreviewPort } from '../emulatorSettings.js';

// A scene leaves the server's data unchanged, so it reaches some states through the phone's storage.

/** Passes every request to the emulators to `handleRoute`. Without it, they get no answer. */
export function interceptEmulators({ page }, handleRoute = () => {}) {
  return page.route(url => Number(url.port) !== getPreviewPort(), handleRoute);
}

export async function readProfile(phone) {
  await phone.waitForText('Needs attention');
  return JSON.parse(
    await phone.page.evaluate(() =>
      globalThis.services.storage.getItem('session/profile'),
    ),
  );
}

export async function restartWithStorage(phone, valuesByKey) {
  await phone.page.evaluate(
    entries => globalThis.services.storage.setMany(entries),
    valuesByKey,
  );
  await phone.page.reload();
}
