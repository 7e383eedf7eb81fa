import {
  callAs,
  createUser,
  expectRefusal,
  readDocument,
  setUpBackend,
  writeDocument,
} from '../support/backend.js';
import {
  createDispatchedChallan,
  createDraftChallan,
  createItem,
  createRequest,
  createRequestScenario,
  uploadPhoto,
} from '../support/fixtures.js';

setUpBackend();

const MID_2026 = '2026-06-01T06:00:00.000Z';

function dispatchChallan(user, challan, now = MID_2026) {
  return callAs(
    user,
    'dispatchChallan',
    { challanId: challan.id, baseVersion: 1 },
    now,
  );
}

describe('saveChallan', () => {
  test('refuses two lines of 60 for one item against a request for 100', async () => {
    const { warehouse, item, request } = await createRequestScenario(
      'scheduled',
      { qty: '100' },
    );
    const line = { itemId: item.id, qty: '60' };

    await expectRefusal(createDraftChallan(warehouse, request, [line, line]), {
      issue: { code: 'duplicateLine' },
    });
  });

  test('refuses a quantity above the requested one', async () => {
    const { warehouse, item, request } = await createRequestScenario(
      'scheduled',
      { qty: '30' },
    );

    await expectRefusal(
      createDraftChallan(warehouse, request, [
        { itemId: item.id, qty: '30.001' },
      ]),
      { field: 'lines[0].qty' },
    );
  });

  test('refuses an edit by a manager who is not the owner', async () => {
    const { manager, warehouse, request } =
      await createRequestScenario('scheduled');
    const challan = await createDraftChallan(warehouse, request);

    await expectRefusal(
      callAs(manager, 'saveChallan', { ...challan, baseVersion: 1 }),
      { reason: 'not_owner' },
    );
  });

  test('refuses an edit after dispatch', async () => {
    const { warehouse, request } = await createRequestScenario('scheduled');
    const challan = await createDispatchedChallan(warehouse, request);

    await expectRefusal(
      callAs(warehouse, 'saveChallan', { ...challan, baseVersion: 1 }),
      { status: 'dispatched' },
    );
  });
});

describe('dispatchChallan', () => {
  test('refuses a request without a slot', async () => {
    const { warehouse, request } = await createRequestScenario('approved');

    await expectRefusal(
      dispatchChallan(warehouse, await createDraftChallan(warehouse, request)),
      { status: 'approved' },
    );
  });

  test('gives one number and one deduction when tapped twice', async () => {
    const { warehouse, item, request } = await createRequestScenario(
      'scheduled',
      { qty: '30' },
    );
    const challan = await createDraftChallan(warehouse, request);

    await Promise.allSettled([
      dispatchChallan(warehouse, challan),
      dispatchChallan(warehouse, challan),
    ]);

    expect(await readDocument('numberSequences/CH-2026')).toMatchObject({
      lastNumber: 1,
    });
    expect(await readDocument(`stockItems/${item.id}`)).toMatchObject({
      availableQty: '70.000',
    });
  });

  test('leaves no gap in the numbers after a failed dispatch', async () => {
    const {
      staff,
      warehouse,
      item,
      request: oversizedRequest,
    } = await createRequestScenario('scheduled', { qty: '101' });
    const request = await createRequest(staff, {
      status: 'scheduled',
      lines: [{ itemId: item.id, qty: '1' }],
    });
    await writeDocument('numberSequences/CH-2026', { lastNumber: 7 });
    await expectRefusal(
      dispatchChallan(
        warehouse,
        await createDraftChallan(warehouse, oversizedRequest),
      ),
      { reason: 'insufficient_stock' },
    );

    const { number } = await dispatchChallan(
      warehouse,
      await createDraftChallan(warehouse, request),
    );

    expect(number).toBe('CH-2026-00008');
  });

  test('restarts the numbers at the new year of the company time zone', async () => {
    const { warehouse, request } = await createRequestScenario('scheduled');
    await writeDocument('numberSequences/CH-2026', { lastNumber: 7 });

    const { number } = await dispatchChallan(
      warehouse,
      await createDraftChallan(warehouse, request),
      '2026-12-31T18:30:00.000Z',
    );

    expect(number).toBe('CH-2027-00001');
  });

  test('deducts nothing when one line lacks stock', async () => {
    const { staff, warehouse, item } = await createRequestScenario('draft');
    const scarceItem = await createItem(staff, {
      code: 'NW-1',
      availableQty: '5',
    });
    const request = await createRequest(staff, {
      status: 'scheduled',
      lines: [
        { itemId: item.id, qty: '10' },
        { itemId: scarceItem.id, qty: '10' },
      ],
    });

    await expectRefusal(createDispatchedChallan(warehouse, request), {
      itemCode: 'NW-1',
    });

    expect(await readDocument(`stockItems/${item.id}`)).toMatchObject({
      availableQty: '100.000',
    });
  });

  test('lets a colleague dispatch a draft unchanged', async () => {
    const { warehouse, request } = await createRequestScenario('scheduled');
    const challan = await createDraftChallan(warehouse, request);

    expect(
      await dispatchChallan(await createUser('warehouse'), challan),
    ).toMatchObject({ status: 'dispatched' });
  });

  test('refuses a draft that changed after the user saw it', async () => {
    const { warehouse, request } = await createRequestScenario('scheduled');
    const challan = await createDraftChallan(warehouse, request);
    await callAs(warehouse, 'saveChallan', {
      ...challan,
      baseVersion: 1,
      driver: 'Kabir Mia',
    });

    await expectRefusal(dispatchChallan(warehouse, challan), {
      reason: 'version_conflict',
    });
  });

  test('deletes the other drafts of the request', async () => {
    const { manager, warehouse, request } =
      await createRequestScenario('scheduled');
    const otherChallan = await createDraftChallan(manager, request);

    await createDispatchedChallan(warehouse, request);

    expect(await readDocument(`challans/${otherChallan.id}`)).toMatchObject({
      isDeleted: true,
    });
  });
});

describe('confirmDelivery', () => {
  async function confirmDeliveryAs(
    user,
    { warehouse, request },
    uploader = user,
  ) {
    const challan = await createDispatchedChallan(warehouse, request);
    return callAs(user, 'confirmDelivery', {
      challanId: challan.id,
      receiverName: 'Imran',
      proofPhotoUrl: await uploadPhoto(uploader),
    });
  }

  test('lets the owner of the request mark it delivered', async () => {
    const scenario = await createRequestScenario('scheduled');

    await confirmDeliveryAs(scenario.sales, scenario);

    expect(
      await readDocument(`deliveryRequests/${scenario.request.id}`),
    ).toMatchObject({ status: 'delivered' });
  });

  test('refuses another sales user', async () => {
    const scenario = await createRequestScenario('scheduled');

    await expectRefusal(
      confirmDeliveryAs(await createUser('sales'), scenario),
      { reason: 'not_owner' },
    );
  });

  test('refuses a photo that another user uploaded', async () => {
    const scenario = await createRequestScenario('scheduled');

    await expectRefusal(
      confirmDeliveryAs(scenario.warehouse, scenario, scenario.manager),
      { reason: 'photo_not_found' },
    );
  });
});
