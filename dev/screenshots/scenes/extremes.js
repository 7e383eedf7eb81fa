import { MAX_LINE_COUNT } from '#domain/limits.js';
import { restartWithDocuments } from '../phoneStorage.js';

const QTY = '999999.999';
const PARTNER_NAME =
  'Bangladesh International Composite Knit and Woven Mills Ltd.';
const ITEM_FIELDS = {
  description: 'Woven double-dot fusible for enzyme-washed collars, 140 gsm.',
  colour: 'Optical white',
  unit: 'yd',
};
const LINES = Array.from({ length: MAX_LINE_COUNT }, (_, lineIndex) => ({
  itemId: `AW-${3100 + lineIndex}-112-WH`,
  qty: QTY,
}));

function assignFields(fields) {
  return documents => documents.map(document => ({ ...document, ...fields }));
}

const MAPPERS_BY_COLLECTION = {
  decisionPoints: assignFields({ count: 1250 }),
  users: assignFields({ name: 'Mohammad Mostafizur Rahman Chowdhury' }),
  partners: assignFields({ name: PARTNER_NAME }),
  marketEntities: assignFields({ name: PARTNER_NAME }),
  stockItems: items =>
    assignFields({ ...ITEM_FIELDS, availableQty: QTY })([
      ...items,
      ...LINES.map(({ itemId }) => ({
        ...items[0],
        id: itemId,
        code: itemId,
        movementCount: 0,
      })),
    ]),
  deliveryRequests: assignFields({ lines: LINES }),
  exports: assignFields({ lines: LINES }),
};

/** A scene that selects `tabNames` in turn on the extreme data, and then runs `interact(phone)`. */
function createScene(name, tabNames, interact, login = 'manager') {
  return {
    name: `extreme-${name}`,
    login,
    async showScreen(phone) {
      await restartWithDocuments(phone, MAPPERS_BY_COLLECTION);
      await phone.waitForText(PARTNER_NAME);
      for (const tabName of tabNames) {
        await phone.selectTab(tabName);
      }
      await interact?.(phone);
    },
  };
}

const openRequest = phone => phone.openRow(/Ltd\. Submitted/);
const openItem = phone => phone.openRow(/AW-3100/);

export default [
  createScene('dashboard', []),
  createScene('stock-list', ['Stock']),
  createScene('item', ['Stock'], openItem),
  createScene('movement-form', ['Stock'], async phone => {
    await openItem(phone);
    await phone.pressButton('Record movement');
    await phone.fillField('Quantity', QTY);
  }),
  createScene('request-list', ['Logistics']),
  createScene('request', ['Logistics'], openRequest),
  createScene('request-timeline', ['Logistics'], async phone => {
    await openRequest(phone);
    await phone.getByRole('button', 'Cancel request').scrollIntoViewIfNeeded();
  }),
  createScene(
    'request-form-invalid',
    ['Logistics'],
    async phone => {
      await openRequest(phone);
      await phone.pressButton('Repeat');
      await phone.fillField('Quantity of AW-3140-112-WH', '');
      await phone.fillField('Quantity of AW-3100-112-WH', '1');
      await phone.pressButton('Save draft');
    },
    'sales',
  ),
  createScene('schedule', ['Logistics', 'Schedule']),
  createScene('export', ['Logistics', 'Exports'], phone =>
    phone.openRow(/Ltd\. QC failed/),
  ),
  createScene('market-list', ['Partners', 'Market']),
  createScene('visit-week', ['Partners', 'Visits']),
];
