import { NEW_VISIT_FIELDS } from '#domain/visits.js';
import { runTrustedOperation } from '../../functions/src/operations/runOperation.js';
import { setActive } from '../../functions/src/users/setActive.js';
import { setRole } from '../../functions/src/users/setRole.js';
import { transferRecords } from '../../functions/src/users/transferRecords.js';
import {
  adminServices,
  createUser,
  expectRefusal,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import { createContext, PARTNER_ROW, runImport } from '../support/erp.js';
import {
  createOwnedDocument,
  createRequestScenario,
} from '../support/fixtures.js';

setUpBackend();
afterEach(() => jest.restoreAllMocks());

const NOW = '2027-03-10T04:00:00.000Z';

function changeRole({ email }, role, name) {
  return runTrustedOperation(setRole, createContext(), { email, role, name });
}

function changeActive({ email }, active) {
  return runTrustedOperation(setActive, createContext(), {
    user: email,
    active,
  });
}

function runTransfer(sourceUser, targetUser) {
  return transferRecords(createContext(NOW), {
    sourceUser: sourceUser.email,
    targetUser: targetUser.id,
  });
}

function createSalesPair() {
  return Promise.all([createUser('sales'), createUser('sales')]);
}

function createVisit(owner, status) {
  return createOwnedDocument(owner, 'visitPlans', {
    ...NEW_VISIT_FIELDS,
    date: '2027-03-08',
    status,
  });
}

describe('setRole', () => {
  test('keeps the given name through a later role change', async () => {
    const sales = await createUser('sales');
    await changeRole(sales, 'sales', 'Tanvir Ahmed');

    await changeRole(sales, 'manager');
    expect(await readDocument(`users/${sales.id}`)).toMatchObject({
      name: 'Tanvir Ahmed',
      role: 'manager',
    });
  });

  test('refuses to demote the last admin', async () => {
    await expectRefusal(changeRole(await createUser('admin'), 'manager'), {
      reason: 'last_admin',
    });
  });
});

describe('setActive', () => {
  test('disables the account and revokes its refresh tokens', async () => {
    const sales = await createUser('sales');
    // tokensValidAfterTime has a resolution of one second, so it cannot show the revocation.
    const revokeSpy = jest.spyOn(adminServices.auth, 'revokeRefreshTokens');

    await changeActive(sales, false);
    expect((await adminServices.auth.getUser(sales.id)).disabled).toBe(true);
    expect(revokeSpy).toHaveBeenCalledWith(sales.id);
  });

  test('enables a deactivated account again', async () => {
    const sales = await createUser('sales');
    await changeActive(sales, false);

    await changeActive(sales, true);
    expect((await adminServices.auth.getUser(sales.id)).disabled).toBe(false);
    expect(await readDocument(`users/${sales.id}`)).toMatchObject({
      active: true,
    });
  });

  test('deactivates a user whose account was deleted', async () => {
    const sales = await createUser('sales');
    await adminServices.auth.deleteUser(sales.id);

    await changeActive(sales, false);
    expect(await readDocument(`users/${sales.id}`)).toMatchObject({
      active: false,
    });
  });

  test('refuses to deactivate the last active admin', async () => {
    const [firstAdmin, secondAdmin] = await Promise.all([
      createUser('admin'),
      createUser('admin'),
    ]);
    await changeActive(firstAdmin, false);

    await expectRefusal(changeActive(secondAdmin, false), {
      reason: 'last_admin',
    });
  });

  test('refuses an unknown email', async () => {
    await expectRefusal(
      changeActive({ email: 'nobody@buckram.example' }, false),
      { reason: 'user_not_found' },
    );
  });
});

describe('transferRecords', () => {
  test('moves more records than one transaction holds', async () => {
    const [sourceUser, targetUser] = await createSalesPair();
    await runImport(
      'partners',
      Array.from({ length: 205 }, (_, index) => ({
        ...PARTNER_ROW,
        externalId: index,
        ownerEmail: sourceUser.email,
        contactName: 'Nasrin Akter',
      })),
    );

    expect(await runTransfer(sourceUser, targetUser)).toMatchObject({
      partners: 205,
      contacts: 205,
    });
  });

  test('moves the open request of a deactivated user', async () => {
    const { sales, request } = await createRequestScenario('submitted');
    const targetUser = await createUser('sales');
    await changeActive(sales, false);

    await runTransfer(sales, targetUser);
    expect(await readDocument(`deliveryRequests/${request.id}`)).toMatchObject({
      ownerId: targetUser.id,
    });
  });

  test('moves nothing when the target cannot own an open request', async () => {
    const { sales, manager, request } = await createRequestScenario('draft');

    await expectRefusal(runTransfer(sales, manager), {
      reason: 'invalid_owner',
    });
    expect(await readDocument(`partners/${request.customerId}`)).toMatchObject({
      ownerId: sales.id,
    });
  });

  test('increments accessVersion of both users when a visit moves', async () => {
    const [sourceUser, targetUser] = await createSalesPair();
    await createVisit(sourceUser, 'planned');

    await runTransfer(sourceUser, targetUser);
    expect(await readDocument(`users/${sourceUser.id}`)).toMatchObject({
      accessVersion: 2,
    });
    expect(await readDocument(`users/${targetUser.id}`)).toMatchObject({
      accessVersion: 2,
    });
  });

  test('leaves a done visit with the user who made it', async () => {
    const [sourceUser, targetUser] = await createSalesPair();
    const visit = await createVisit(sourceUser, 'done');

    await runTransfer(sourceUser, targetUser);
    expect(await readDocument(`visitPlans/${visit.id}`)).toMatchObject({
      ownerId: sourceUser.id,
    });
  });

  test("recounts both users' missed visits", async () => {
    const [sourceUser, targetUser] = await createSalesPair();
    await createVisit(sourceUser, 'missed');

    await runTransfer(sourceUser, targetUser);
    expect(
      await readDocument(`decisionPoints/missed_visit_${sourceUser.id}`),
    ).toMatchObject({ count: 0 });
    expect(
      await readDocument(`decisionPoints/missed_visit_${targetUser.id}`),
    ).toMatchObject({ count: 1 });
  });

  test('refuses a deactivated target', async () => {
    const [sourceUser, targetUser] = await createSalesPair();
    await changeActive(targetUser, false);

    await expectRefusal(runTransfer(sourceUser, targetUser), {
      reason: 'invalid_owner',
    });
  });

  test('refuses a transfer to the same user', async () => {
    const sales = await createUser('sales');
    await expectRefusal(runTransfer(sales, sales), { reason: 'invalid_owner' });
  });
});
