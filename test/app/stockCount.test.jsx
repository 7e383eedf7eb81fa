import { fireEvent, screen } from '@testing-library/react-native';
import { readDocument, setUpBackend } from '../support/backend.js';
import {
  createDispatchedChallan,
  createRequestScenario,
} from '../support/fixtures.js';
import { launchAppAs } from '../support/renderApp.jsx';
import {
  expectText,
  fillField,
  pressButton,
  selectTab,
} from '../support/userActions.js';

setUpBackend();

/** Scans an item with 100 m, of which 30 m are scheduled, and enters `countedQty`. */
async function enterCount(countedQty) {
  const scenario = await createRequestScenario('scheduled', { qty: '30' });
  const phone = await launchAppAs(scenario.warehouse);
  await selectTab('Stock');
  await pressButton('Stock count');
  fireEvent(await screen.findByLabelText('Barcode camera'), 'scan', 'WV-100');
  await fillField('On the shelf', countedQty);
  return {
    ...scenario,
    phone,
    readItem: () => readDocument(`stockItems/${scenario.item.id}`),
  };
}

test('posts the difference of a count and returns to the scanner', async () => {
  const { readItem } = await enterCount('98');
  await expectText('Difference: −2 m');

  await pressButton('Save count');

  await expectText('WV-100 · 98 m');
  expect(await readItem()).toMatchObject({ availableQty: '98.000' });
});

test('posts no movement for a count that equals the balance', async () => {
  const { readItem } = await enterCount('100');

  await pressButton('Save count');

  await expectText('WV-100 · 100 m');
  expect(await readItem()).toMatchObject({ movementCount: 1 });
});

test('a dispatch during the count shows the new balance and needs a second confirmation', async () => {
  const { warehouse, request, readItem } = await enterCount('98');
  await createDispatchedChallan(warehouse, request);

  await pressButton('Save count');
  await expectText(
    'The balance is now 70 m. Check the count and confirm again.',
  );
  expect(await readItem()).toMatchObject({ availableQty: '70.000' });

  await fillField('On the shelf', '68');
  await pressButton('Save count');
  await expectText('WV-100 · 68 m');
  expect(await readItem()).toMatchObject({ availableQty: '68.000' });
});

test('disables a count offline', async () => {
  const { phone } = await enterCount('98');

  phone.setHasNetwork(false);

  await expectText('A stock count needs a connection.');
  expect(screen.getByRole('button', { name: 'Save count' })).toBeDisabled();
});

test('disables a count while a movement of the item is not sent', async () => {
  const { warehouse } = await createRequestScenario('draft');
  const phone = await launchAppAs(warehouse);
  await selectTab('Stock');
  await pressButton(/WV-100/);
  phone.setHasNetwork(false);
  await pressButton('Record movement');
  await selectTab('Adjust');
  await selectTab('Decrease');
  await fillField('Quantity', '120');
  await pressButton('Damaged');
  await pressButton('Save movement');
  await expectText('Pending');
  phone.setHasNetwork(true);
  await expectText('Not sent');
  await pressButton('Back');

  await pressButton('Stock count');
  await pressButton('Choose an item');
  await pressButton(/WV-100/);

  await expectText(/^A movement of this item has not synced/);
  expect(screen.getByRole('button', { name: 'Save count' })).toBeDisabled();
});
