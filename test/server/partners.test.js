import {
  callAs,
  createUser,
  expectRefusal,
  readCollection,
  readDocument,
  setUpBackend,
  writeDocument,
} from '../support/backend.js';
import { createOwnedDocument } from '../support/fixtures.js';
import {
  createContact,
  createPartnerScenario,
  createVisitScenario,
} from '../support/salesFixtures.js';

setUpBackend();

describe('deletePartner', () => {
  test('deletes the partner with the contacts of its owner', async () => {
    const { sales, partner } = await createPartnerScenario();
    await createContact(sales, partner);

    await callAs(sales, 'deletePartner', { partnerId: partner.id });

    expect(await readCollection('partners')).toMatchObject([
      { isDeleted: true },
    ]);
    expect(await readCollection('contacts')).toMatchObject([
      { isDeleted: true },
    ]);
  });

  test.each([
    ['deliveryRequests', 'customerId'],
    ['exports', 'customerId'],
    ['visitPlans', 'partnerId'],
    ['marketEntities', 'partnerId'],
    ['contacts', 'partnerId'],
  ])(
    'is blocked by a colleague’s document in %s',
    async (collectionName, linkField) => {
      const { sales, partner } = await createPartnerScenario();
      await createOwnedDocument({ id: 'colleague' }, collectionName, {
        [linkField]: partner.id,
      });

      await expectRefusal(
        callAs(sales, 'deletePartner', { partnerId: partner.id }),
        { reason: 'partner_has_links', linkedCollections: [collectionName] },
      );
    },
  );

  test('is not blocked by a deleted visit', async () => {
    const { sales, partner } = await createVisitScenario({ isDeleted: true });

    await callAs(sales, 'deletePartner', { partnerId: partner.id });

    expect(await readCollection('partners')).toMatchObject([
      { isDeleted: true },
    ]);
  });

  test('refuses a manager who is not the owner', async () => {
    const { partner } = await createPartnerScenario();

    await expectRefusal(
      callAs(await createUser('manager'), 'deletePartner', {
        partnerId: partner.id,
      }),
      { reason: 'not_owner' },
    );
  });
});

describe('transferPartner', () => {
  async function transferAsManager(partner, ownerId) {
    return callAs(await createUser('manager'), 'transferPartner', {
      partnerId: partner.id,
      ownerId,
    });
  }

  test('changes ownerId, and keeps createdBy and contentVersion', async () => {
    const { sales, partner } = await createPartnerScenario();
    const newOwner = await createUser('sales');

    await transferAsManager(partner, newOwner.id);

    expect(await readCollection('partners')).toMatchObject([
      { ownerId: newOwner.id, createdBy: sales.id, contentVersion: 1 },
    ]);
  });

  test('moves only the contacts of the previous owner', async () => {
    const { sales, partner } = await createPartnerScenario();
    const newOwner = await createUser('sales');
    const ownContact = await createContact(sales, partner);
    const otherContact = await createContact({ id: 'colleague' }, partner);

    await transferAsManager(partner, newOwner.id);

    expect(await readDocument(`contacts/${ownContact.id}`)).toMatchObject({
      ownerId: newOwner.id,
    });
    expect(await readDocument(`contacts/${otherContact.id}`)).toMatchObject({
      ownerId: 'colleague',
    });
  });

  test.each([
    { role: 'warehouse', active: true },
    { role: 'sales', active: false },
  ])('refuses the new owner %j', async user => {
    const { partner } = await createPartnerScenario();
    await writeDocument('users/newOwner', user);

    await expectRefusal(transferAsManager(partner, 'newOwner'), {
      reason: 'invalid_owner',
    });
  });

  test('refuses a sales caller, even the owner', async () => {
    const { sales, partner } = await createPartnerScenario();

    await expectRefusal(
      callAs(sales, 'transferPartner', {
        partnerId: partner.id,
        ownerId: 'colleague',
      }),
      { reason: 'role_not_allowed' },
    );
  });
});
