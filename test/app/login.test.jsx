import { screen, waitFor } from '@testing-library/react-native';
import { createFakePhone } from '../fakes/createFakePhone.jsx';
import {
  adminServices,
  callAs,
  createUser,
  readDocument,
  setUpBackend,
  writeDocument,
} from '../support/backend.js';
import {
  launchWarehouseApp,
  queueMovement,
} from '../support/faultScenarios.js';
import { closeApp, launchApp, signIn } from '../support/renderApp.jsx';
import {
  createResponseFault,
  startFaultProxy,
} from '../support/startFaultProxy.js';
import {
  expectNoText,
  expectText,
  pressButton,
  selectTab,
} from '../support/userActions.js';

setUpBackend();

async function assignRole({ email }, role) {
  await callAs(await createUser('admin'), 'setRole', { email, role });
}

/** Queues an in of 50 m, and restarts with a network on which Authentication has `fault`. */
async function restartWithAuthFault(fault) {
  const app = await launchWarehouseApp();
  await queueMovement(app, 'In', '50');
  await closeApp();
  app.setHasNetwork(true);
  app.proxy.setFault(fault, ['auth']);
  await app.restartApp();
  return app;
}

async function expectMovementSent() {
  await selectTab('Stock');
  await expectText('150 m');
}

describe('Login', () => {
  test('acceptance check 10: a pasted email and password log in', async () => {
    const sales = await createUser('sales');
    await launchApp();
    for (const label of ['Email', 'Password']) {
      expect(
        (await screen.findByLabelText(label)).props.contextMenuHidden,
      ).toBeFalsy();
    }

    await signIn({ email: ` ${sales.email}\n` });

    await expectText('Needs attention');
  });

  test('says that the password is wrong', async () => {
    await launchApp();

    await signIn(await createUser('sales'), 'incorrect');

    await expectText('Wrong email or password.');
  });

  test('says that the account is locked', async () => {
    const sales = await createUser('sales');
    await adminServices.auth.updateUser(sales.id, { disabled: true });
    await launchApp();

    await signIn(sales);

    await expectText('This account is locked. Ask your administrator.');
  });

  test('says that there is no connection, and works once there is one', async () => {
    const proxy = await startFaultProxy();
    proxy.setFault('disconnected');
    await launchApp(createFakePhone(), proxy.settings);

    await signIn(await createUser('sales'));
    await expectText('No connection. Check your signal and try again.');
    proxy.setFault('none');
    await pressButton('Log in');

    await expectText('Needs attention');
  });
});

test.each([
  ['a network failure', 'disconnected'],
  ["a gateway's 503", createResponseFault(503, '<h1>Service Unavailable</h1>')],
])(
  'logs nobody out when Authentication meets %s at launch',
  async (_, fault) => {
    await restartWithAuthFault(fault);

    await expectMovementSent();
  },
);

// The Auth SDK erases the stored login on any JSON error at launch, and has no option against it.
test.each([
  [400, 'TOKEN_EXPIRED'],
  [503, 'The service is currently unavailable.'],
])(
  'returns to Login on %d %s, and sends the queue after the next login',
  async (code, message) => {
    const app = await restartWithAuthFault(
      createResponseFault(code, JSON.stringify({ error: { code, message } })),
    );
    await expectText('Your login has expired');

    app.proxy.setFault('none', ['auth']);
    await signIn(app.warehouse);

    await expectMovementSent();
  },
);

test('keeps both tokens in the keychain and neither in storage', async () => {
  const { phone } = await launchWarehouseApp();

  const [storedLogin] = phone.authPersistence.valuesByKey.values();
  const { accessToken, refreshToken } = JSON.parse(storedLogin).stsTokenManager;
  const storedText = [...phone.services.storage.valuesByKey.values()].join();

  expect([accessToken, refreshToken]).toEqual([
    expect.any(String),
    expect.any(String),
  ]);
  expect(storedText).not.toContain(accessToken);
  expect(storedText).not.toContain(refreshToken);
});

describe('Logout with an unsent change', () => {
  async function signOutWithUnsentChange() {
    const app = await launchWarehouseApp();
    await queueMovement(app, 'In', '50');
    await selectTab('More');
    await pressButton('Logout');
    await expectText('1 change has not been sent');
    await pressButton('Log out');
    await expectText('Log in');
    return app;
  }

  test('warns, then clears the cache and keeps the change', async () => {
    const { getStorageKeys } = await signOutWithUnsentChange();

    expect(getStorageKeys('cache/')).toEqual([]);
    expect(getStorageKeys('queue/')).toHaveLength(1);
  });

  test('hides the change from the next user, and sends it when its own user returns', async () => {
    const app = await signOutWithUnsentChange();
    app.setHasNetwork(true);

    await signIn(await createUser('warehouse'));
    await selectTab('More');
    await expectText(/^Today, /);
    await expectNoText(/Stock in/);
    expect((await readDocument(app.itemPath)).availableQty).toBe('100.000');

    await pressButton('Logout');
    await pressButton('Log out');
    await signIn(app.warehouse);
    await expectMovementSent();
  });
});

describe('access', () => {
  test('explains an account without a role, and offers Logout', async () => {
    await launchApp();
    await signIn(await createUser(null));
    await expectText('Your account has no role yet');

    await pressButton('Logout');

    await expectText('Log in');
  });

  test('follows a role change in the open app, and syncs under the new role', async () => {
    const { warehouse } = await launchWarehouseApp();

    await assignRole(warehouse, 'sales');

    await selectTab('Partners');
    await selectTab('Stock');
    await expectText('100 m');
  });

  test('ends in the open app on deactivation, which clears the cache', async () => {
    const { warehouse, getStorageKeys } = await launchWarehouseApp();

    await writeDocument(`users/${warehouse.id}`, { active: false });

    await expectText('Your account is deactivated');
    await waitFor(() => expect(getStorageKeys('cache/')).toEqual([]));
  });
});
