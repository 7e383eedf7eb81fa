import { screen } from '@testing-library/react-native';
import {
  readCollection,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import {
  createDispatchedChallan,
  createRequest,
  createRequestScenario,
} from '../support/fixtures.js';
import { launchAppAs } from '../support/renderApp.jsx';
import {
  expectNoText,
  expectText,
  fillField,
  pressButton,
  selectTab,
} from '../support/userActions.js';

setUpBackend();

async function openRequest(user, rowName = /Delta Garments/) {
  await launchAppAs(user);
  await selectTab('Logistics');
  await pressButton(rowName);
}

async function openReturnForm() {
  const scenario = await createRequestScenario('scheduled', { qty: '30' });
  await createDispatchedChallan(scenario.warehouse, scenario.request);
  await openRequest(scenario.warehouse);
  await pressButton('Open challan');
  await pressButton('Record return');
  await pressButton('Wrong shade');
  return scenario;
}

describe('committed stock', () => {
  test('an item shows its committed and free quantities', async () => {
    const { sales } = await createRequestScenario('approved', { qty: '80' });
    await launchAppAs(sales);

    await selectTab('Stock');
    await pressButton(/WV-100/);

    expect(await screen.findByLabelText('Committed 80 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Free 20 m')).toBeOnTheScreen();
  });

  test('a shortfall warns at approval and does not block it', async () => {
    const { staff, item } = await createRequestScenario('approved', {
      qty: '80',
    });
    await createRequest(staff, {
      status: 'submitted',
      lines: [{ itemId: item.id, qty: '50' }],
    });
    await openRequest(staff.manager, /DR-\d{4}-00002/);
    await expectText('Short by 30 m');
    await expectText('80 m of 100 m is already committed.');

    await pressButton('Approve');

    await expectText('Request approved');
  });

  test('an approved request does not count against itself', async () => {
    const { manager } = await createRequestScenario('approved', { qty: '80' });

    await openRequest(manager);

    await expectText('100 m free');
    await expectNoText(/^Short by/);
  });

  test('the request form shows the shortfall of the typed quantity', async () => {
    const { sales } = await createRequestScenario('approved', { qty: '80' });
    await openRequest(sales);
    await pressButton('Repeat');

    await fillField('Quantity of WV-100', '32.5');

    await expectText('20 m free · 80 m committed');
    await expectText('Short by 12.5 m');
  });
});

test('Repeat copies a request to a new draft', async () => {
  const { sales, item, request } = await createRequestScenario('approved', {
    qty: '30',
  });
  await openRequest(sales);

  await pressButton('Repeat');
  await pressButton('Save draft');

  await expectText('Draft saved');
  expect(await readCollection('deliveryRequests')).toContainEqual(
    expect.objectContaining({
      status: 'draft',
      customerId: request.customerId,
      lines: [{ itemId: item.id, qty: '30.000' }],
    }),
  );
});

test('Request balance opens the linked draft of a request under Balance due', async () => {
  const { sales, warehouse, item, request } = await createRequestScenario(
    'scheduled',
    { qty: '30' },
  );
  await createDispatchedChallan(warehouse, request, [
    { itemId: item.id, qty: '24' },
  ]);
  await launchAppAs(sales);
  await selectTab('Logistics');
  await pressButton('Balance due, 1');
  await pressButton(/Delta Garments/);
  expect(await screen.findByLabelText('Balance 6 m')).toBeOnTheScreen();

  await pressButton('Request balance');

  await expectText('Not submitted yet');
  await expectText('Balance of');
});

describe('returns', () => {
  test('returning everything restores the stock and removes Mark delivered', async () => {
    const { item } = await openReturnForm();

    await pressButton('Everything');
    await pressButton('Return to stock');

    await expectText('Everything came back');
    await expectNoText('Mark delivered');
    expect(await readDocument(`stockItems/${item.id}`)).toMatchObject({
      availableQty: '100.000',
    });
  });

  test('shows a quantity above the dispatched one at its field', async () => {
    await openReturnForm();

    await pressButton(/WV-100/);
    await fillField('Quantity of WV-100', '31');
    await pressButton('Return to stock');

    await expectText('Only 30 can still be returned.');
  });
});
