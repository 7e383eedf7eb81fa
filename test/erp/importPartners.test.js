import { randomUUID } from 'node:crypto';
import { signInClient } from '../../dev/signInClient.js';
import { writeOwnedDocument } from '../../src/services/sync/writeOwnedDocument.js';
import {
  callAs,
  createUser,
  readCollection,
  setUpBackend,
  writeDocument,
} from '../support/backend.js';
import { PARTNER_ROW, runImport } from '../support/erp.js';
import { createOwnedDocument } from '../support/fixtures.js';

setUpBackend();

const CONTACT_ROW = {
  ...PARTNER_ROW,
  contactName: 'Nasrin Akter',
  contactPhone: '01711-223344',
};

async function editOnlyDocument(collectionName, changes) {
  const [{ id }] = await readCollection(collectionName);
  await writeDocument(`${collectionName}/${id}`, changes);
}

test('gives a partner without ownerEmail, and its contact, to the ERP', async () => {
  await runImport('partners', [CONTACT_ROW]);

  const [partner] = await readCollection('partners');
  expect(partner).toMatchObject({
    externalId: 'C-1',
    name: 'Delta Garments',
    paymentTerms: null,
    ownerId: 'erp',
    createdBy: 'erp',
  });
  expect(await readCollection('contacts')).toMatchObject([
    {
      partnerId: partner.id,
      name: 'Nasrin Akter',
      phone: '+8801711223344',
      email: null,
      designation: null,
      ownerId: 'erp',
    },
  ]);
});

test.each(['partners', 'contacts'])(
  'lets the user in ownerEmail edit imported %s under the rules',
  async collectionName => {
    const sales = await createUser('sales');
    await runImport('partners', [
      { ...CONTACT_ROW, ownerEmail: sales.email.toUpperCase() },
    ]);
    const [{ id }] = await readCollection(collectionName);

    const client = await signInClient(sales);
    await writeOwnedDocument(client.firestore, sales.id, {
      id: randomUUID(),
      path: `${collectionName}/${id}`,
      body: { baseVersion: 1, name: 'Renamed' },
    }).finally(() => client.closeConnections());
    expect(await readCollection(collectionName)).toMatchObject([
      { name: 'Renamed', contentVersion: 2 },
    ]);
  },
);

test('refuses an ownerEmail whose role cannot own partners', async () => {
  const warehouse = await createUser('warehouse');

  const { errors } = await runImport('partners', [
    { ...PARTNER_ROW, ownerEmail: warehouse.email },
  ]);
  expect(errors).toMatchObject([{ rowNumber: 1, field: 'ownerEmail' }]);
  expect(await readCollection('partners')).toEqual([]);
});

test('keeps the owner to whom a manager transferred the partner', async () => {
  const [manager, sales] = await Promise.all([
    createUser('manager'),
    createUser('sales'),
  ]);
  await runImport('partners', [PARTNER_ROW]);
  const [{ id: partnerId }] = await readCollection('partners');
  await callAs(manager, 'transferPartner', { partnerId, ownerId: sales.id });

  await runImport('partners', [
    { ...PARTNER_ROW, name: 'Delta Group', ownerEmail: manager.email },
  ]);
  expect(await readCollection('partners')).toMatchObject([
    { name: 'Delta Group', ownerId: sales.id },
  ]);
});

test('keeps a customer and a supplier with one externalId apart', async () => {
  const summary = await runImport('partners', [
    PARTNER_ROW,
    { ...PARTNER_ROW, type: 'supplier' },
  ]);
  expect(summary).toMatchObject({ createdCount: 2 });
});

test('adds a contact for each row of one partner', async () => {
  const summary = await runImport('partners', [
    CONTACT_ROW,
    { ...PARTNER_ROW, contactName: 'Imran Hossain' },
  ]);

  expect(summary).toMatchObject({ createdCount: 1, updatedCount: 1 });
  expect(await readCollection('contacts')).toHaveLength(2);
});

test('changes nothing with a row equal to its last import, after edits in the app', async () => {
  await runImport('partners', [CONTACT_ROW]);
  await editOnlyDocument('partners', { name: 'Delta Garments Ltd' });
  await editOnlyDocument('contacts', { name: 'Nasrin A. Khan' });

  expect(await runImport('partners', [CONTACT_ROW])).toMatchObject({
    unchangedCount: 1,
  });
  expect(await readCollection('partners')).toMatchObject([
    { name: 'Delta Garments Ltd', version: 2 },
  ]);
  expect(await readCollection('contacts')).toMatchObject([
    { name: 'Nasrin A. Khan', version: 2 },
  ]);
});

test('matches a contact entered in the app by name', async () => {
  await runImport('partners', [PARTNER_ROW]);
  const [{ id: partnerId }] = await readCollection('partners');
  await createOwnedDocument(await createUser('sales'), 'contacts', {
    partnerId,
    name: 'nasrin  akter',
    phone: null,
    email: null,
    designation: 'Buyer',
  });

  await runImport('partners', [CONTACT_ROW]);
  expect(await readCollection('contacts')).toMatchObject([
    { phone: '+8801711223344', designation: 'Buyer' },
  ]);
});

test('leaves a deleted contact deleted', async () => {
  await runImport('partners', [CONTACT_ROW]);
  await editOnlyDocument('contacts', { isDeleted: true });

  await runImport('partners', [
    { ...CONTACT_ROW, contactDesignation: 'Buyer' },
  ]);
  expect(await readCollection('contacts')).toMatchObject([
    { isDeleted: true, designation: null },
  ]);
});

test('refuses the row of a deleted partner', async () => {
  await runImport('partners', [PARTNER_ROW]);
  await editOnlyDocument('partners', { isDeleted: true });

  const { errors } = await runImport('partners', [PARTNER_ROW]);
  expect(errors).toEqual([
    {
      rowNumber: 1,
      field: 'externalId',
      message: 'The partner "Delta Garments" was deleted in the app.',
    },
  ]);
});

test('imports a contact without its invalid phone number, and warns', async () => {
  const summary = await runImport('partners', [
    { ...CONTACT_ROW, contactPhone: '555-01' },
  ]);

  expect(summary).toMatchObject({
    errors: [],
    warnings: [
      {
        rowNumber: 1,
        field: 'contactPhone',
        message:
          '"555-01" is not a valid phone number for BD, so it was left out.',
      },
    ],
  });
  expect(await readCollection('contacts')).toMatchObject([
    { name: 'Nasrin Akter', phone: null },
  ]);
});

test('refuses contact details without contactName', async () => {
  const { errors } = await runImport('partners', [
    { ...CONTACT_ROW, contactName: '' },
  ]);

  expect(errors).toEqual([
    { rowNumber: 1, field: 'contactName', message: 'This is required.' },
  ]);
  expect(await readCollection('partners')).toEqual([]);
});
