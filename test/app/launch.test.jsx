import { screen } from '@testing-library/react-native';
import { createFakePhone } from '../fakes/createFakePhone.jsx';
import { createUser, setUpBackend, writeDocument } from '../support/backend.js';
import { launchWarehouseApp } from '../support/faultScenarios.js';
import { closeApp, launchApp, launchAppAs } from '../support/renderApp.jsx';
import { expectText, pressButton, selectTab } from '../support/userActions.js';

setUpBackend();

describe('the update gate', () => {
  async function relaunchBelowMinVersion() {
    const app = await launchWarehouseApp();
    await closeApp();
    await writeDocument('appConfig/version', {
      minVersion: '1.10.0',
      latestVersion: '1.10.0',
    });
    await app.restartApp();
    await expectText(/^This phone has version 1.9.0, and 1.10.0 or later/);
    return app;
  }

  test('acceptance check 9: blocks 1.9.0 below 1.10.0, with only the store button', async () => {
    const { phone } = await relaunchBelowMinVersion();

    await pressButton('Open the store');

    expect(screen.getAllByRole('button').length).toBe(1);
    expect(phone.services.device.openUrl).toHaveBeenCalledWith(
      'market://details?id=com.buckram.app',
    );
  });

  test('applies the last known minimum offline', async () => {
    const app = await relaunchBelowMinVersion();
    app.setHasNetwork(false);

    await app.restartApp();

    await expectText('Update Buckram to continue');
  });
});

describe('the recovery screen', () => {
  // React and the fake crash reporter log the errors that these tests raise.
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  test('reports a render error and reopens the app', async () => {
    const renderError = new Error('Simulated render error.');
    const phone = createFakePhone({
      BarcodeCamera() {
        throw renderError;
      },
    });
    await launchAppAs(await createUser('warehouse'), phone);
    await selectTab('Stock');

    await pressButton('Scan roll');
    await pressButton('Reopen Buckram');

    await expectText('Needs attention');
    expect(phone.services.crashReporter.reportError).toHaveBeenCalledWith(
      renderError,
    );
  });

  test('restores the login after a storage read failed at launch', async () => {
    const phone = await launchAppAs(await createUser('warehouse'));
    await closeApp();
    jest
      .spyOn(phone.services.storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'));

    await launchApp(phone);
    await pressButton('Reopen Buckram');

    await expectText('Needs attention');
  });
});
