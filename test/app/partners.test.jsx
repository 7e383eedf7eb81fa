import { screen } from '@testing-library/react-native';
import {
  createUser,
  readCollection,
  setUpBackend,
} from '../support/backend.js';
import { launchAppAs } from '../support/renderApp.jsx';
import {
  createBrand,
  createContact,
  createPartnerScenario,
  createVisitScenario,
} from '../support/salesFixtures.js';
import {
  expectNoText,
  expectText,
  fillField,
  pressButton,
  selectTab,
} from '../support/userActions.js';

setUpBackend();

async function openNewCustomerForm(user, name) {
  await launchAppAs(user);
  await selectTab('Partners');
  await pressButton('Add customer');
  await fillField('Name', name);
}

async function openPartner(user) {
  const phone = await launchAppAs(user);
  await selectTab('Partners');
  await pressButton(/Delta Garments/);
  return phone;
}

test('acceptance check 1: a new customer with one contact appears in search', async () => {
  await openNewCustomerForm(await createUser('sales'), 'Delta Garments');
  await fillField('Contact name', 'Nusrat Jahan');
  await fillField('Phone', '01711-234567');
  await pressButton('Save');
  await expectText('Partner saved');

  await fillField('Search customers', 'nusrat');
  await expectText('Nusrat Jahan +880 1711 234567');
  await fillField('Search customers', 'delta');

  await expectText('Delta Garments');
  expect(await readCollection('contacts')).toMatchObject([
    { name: 'Nusrat Jahan', phone: '+8801711234567' },
  ]);
});

test('warns of a similar name and still saves', async () => {
  const { sales } = await createPartnerScenario();
  await openNewCustomerForm(sales, 'Delta Garment Ltd');
  await expectText('A partner with a similar name exists');

  await pressButton('Save');

  await expectText('Partner saved');
  expect(await readCollection('partners')).toHaveLength(2);
});

test('payment terms cleared offline are still empty after sync', async () => {
  const { sales } = await createPartnerScenario({ paymentTerms: 'Cash' });
  const phone = await openPartner(sales);
  phone.setHasNetwork(false);
  await pressButton('Edit customer');
  await fillField('Payment terms', '');
  await pressButton('Save');
  await expectText('Pending');

  phone.setHasNetwork(true);

  await expectNoText('Pending');
  expect(await readCollection('partners')).toMatchObject([
    { paymentTerms: null },
  ]);
});

test('calls a contact', async () => {
  const { sales, partner } = await createPartnerScenario();
  await createContact(sales, partner);
  const phone = await openPartner(sales);

  await pressButton('Call Nusrat Jahan');

  expect(phone.services.device.openUrl).toHaveBeenCalledWith(
    'tel:+8801711234567',
  );
});

test('deletes a contact', async () => {
  const { sales, partner } = await createPartnerScenario();
  await createContact(sales, partner);
  await openPartner(sales);

  await pressButton(/^Nusrat Jahan/);
  await pressButton('Delete contact');
  await pressButton('Delete');

  await expectText('Contact deleted');
  expect(await readCollection('contacts')).toMatchObject([{ isDeleted: true }]);
});

test('says which records block the deletion of a partner', async () => {
  const { sales, partner } = await createVisitScenario();
  await createContact({ id: 'colleague' }, partner);
  await openPartner(sales);

  await pressButton('Delete customer');
  await pressButton('Delete');

  await expectText(
    'This partner cannot be deleted, because it has visits and contacts added by a colleague.',
  );
});

test('returns to the list after deleting a partner', async () => {
  await openPartner((await createPartnerScenario()).sales);

  await pressButton('Delete customer');
  await pressButton('Delete');

  await expectText('No customers yet');
});

test('a manager transfers a partner without being able to edit it', async () => {
  await createPartnerScenario();
  await createUser('sales', 'Sadia Karim');
  await openPartner(await createUser('manager'));

  await pressButton('Change owner');
  await pressButton('New owner');
  await pressButton(/Sadia Karim/);
  await pressButton('Transfer');

  await expectText('Only Sadia Karim can edit this.');
  expect(screen.queryByRole('button', { name: 'Edit customer' })).toBeNull();
});

test('links an existing brand to a partner', async () => {
  const { sales, partner } = await createPartnerScenario();
  await createBrand(sales, { notes: 'Formal shirts' });
  await openPartner(sales);

  await pressButton('Link brand');
  await pressButton('Northvale');

  await expectText('Brand linked');
  expect(await readCollection('marketEntities')).toMatchObject([
    { partnerId: partner.id, notes: 'Formal shirts' },
  ]);
});
