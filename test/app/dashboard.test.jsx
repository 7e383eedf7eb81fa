import { screen } from '@testing-library/react-native';
import { createUser, setUpBackend } from '../support/backend.js';
import {
  createCountedRecords,
  resolveAllCards,
} from '../support/decisionPointFixtures.js';
import {
  createItem,
  createRequestScenario,
  createStaff,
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

const CARD_LABEL_PATTERN = /^\d+ .*, (Info|Warning|Critical)$/;

// [card label, text that each row of its list has, row count]
const SHARED_CARDS = [
  ['1 Item low on stock, Warning', /WV-\d00/, 1],
  ['1 Overdue delivery, Critical', /DR-\d{4}/, 1],
  ['1 Export failed QC, Critical', /EX-\d{4}/, 1],
];
const MANAGER_CARDS = [
  ...SHARED_CARDS,
  ['1 Request to approve, Warning', /DR-\d{4}/, 1],
  ['1 QC result to approve, Warning', /EX-\d{4}/, 1],
  ['2 Missed visits, Info', /Collar fusing trial/, 2],
];

test('acceptance check 3: an out of 55 m from 100 m raises a low-stock card without a refresh', async () => {
  const staff = await createStaff();
  await createItem(staff, { availableQty: '100', reorderLevel: '50' });
  await launchAppAs(staff.warehouse);
  await expectText('No items need attention');

  await selectTab('Stock');
  await pressButton(/Woven fusible/);
  await pressButton('Record movement');
  await selectTab('Out');
  await fillField('Quantity', '55');
  await fillField('Reason', 'Issued to slitting');
  await pressButton('Save movement');
  await expectNoText('Save movement');
  await pressButton('Back');
  await selectTab('Dashboard');

  expect(
    await screen.findByRole('button', { name: '1 Item low on stock, Warning' }),
  ).toBeOnTheScreen();
});

test.each([
  ['manager', MANAGER_CARDS],
  ['admin', MANAGER_CARDS],
  ['warehouse', SHARED_CARDS],
  [
    'sales',
    [...SHARED_CARDS, ['1 Missed visit, Info', /Collar fusing trial/, 1]],
  ],
])(
  'each card of a %s user opens as many records as it counts',
  async (role, expectedCards) => {
    const staff = await createCountedRecords();
    await launchAppAs(staff[role]);
    const cards = await screen.findAllByLabelText(CARD_LABEL_PATTERN);
    expect(cards.length).toBe(expectedCards.length);

    for (const [cardLabel, rowPattern, expectedRowCount] of expectedCards) {
      await pressButton(cardLabel);
      await screen.findByLabelText(/^Remove filter/);
      const rows = await screen.findAllByText(rowPattern);
      expect([cardLabel, rows.length]).toEqual([cardLabel, expectedRowCount]);
      await selectTab('Dashboard');
    }
  },
);

test.each(['manager', 'admin', 'warehouse', 'sales'])(
  'acting on the counted records clears every card of a %s user',
  async role => {
    const staff = await createCountedRecords();
    await launchAppAs(staff[role]);
    await screen.findAllByLabelText(CARD_LABEL_PATTERN);

    await resolveAllCards(staff);

    await expectText('No items need attention');
  },
);

test('removing the filter of a card shows the whole list', async () => {
  const staff = await createStaff();
  await createItem(staff, { code: 'WV-100' });
  await createItem(staff, { code: 'WV-200', availableQty: '0' });
  await launchAppAs(staff.warehouse);
  await pressButton('1 Item low on stock, Critical');

  await pressButton('Remove filter: Item low on stock');

  await expectText(/WV-100/);
});

test('three taps approve a request and clear its card', async () => {
  const { manager } = await createRequestScenario('submitted');
  await launchAppAs(manager);

  await pressButton('1 Request to approve, Warning');
  await pressButton(/Delta Garments/);
  await pressButton('Approve');

  await expectText('Approved');
  await pressButton('Back');
  await selectTab('Dashboard');
  await expectText('No items need attention');
});

test.each([
  ['sales', 'New request', 'Delivery address'],
  ['manager', 'Plan visit', 'Purpose'],
  ['warehouse', 'Stock count', 'Choose an item'],
])(
  'the %s shortcut "%s" opens its screen',
  async (role, label, expectedText) => {
    await launchAppAs(await createUser(role));

    await pressButton(label);

    await expectNoText('Needs attention');
    await expectText(expectedText);
  },
);
