import {
  callAs,
  expectRefusal,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import {
  createDispatchedChallan,
  createRequestScenario,
} from '../support/fixtures.js';

setUpBackend();

/** Posts a count of 98 against a balance of 100. */
function postCount({ warehouse, item }) {
  return callAs(warehouse, 'postMovement', {
    operationId: 'count-1',
    itemId: item.id,
    type: 'adjust',
    qty: '-2',
    unit: 'm',
    reason: 'Adjusted after count',
    expectedAvailableQty: '100',
  });
}

test('posts a count when the balance equals expectedAvailableQty', async () => {
  const scenario = await createRequestScenario('scheduled');

  expect(await postCount(scenario)).toMatchObject({ availableQty: '98.000' });
});

test('answers a replayed count with its first result', async () => {
  const scenario = await createRequestScenario('scheduled');
  await postCount(scenario);

  expect(await postCount(scenario)).toMatchObject({ availableQty: '98.000' });
});

test('posts nothing and reports 70 when 30 were dispatched during the count', async () => {
  const scenario = await createRequestScenario('scheduled', { qty: '30' });
  await createDispatchedChallan(scenario.warehouse, scenario.request);

  await expectRefusal(postCount(scenario), {
    reason: 'balance_changed',
    availableQty: '70.000',
  });
  expect(await readDocument(`stockItems/${scenario.item.id}`)).toMatchObject({
    availableQty: '70.000',
    movementCount: 2,
  });
});
