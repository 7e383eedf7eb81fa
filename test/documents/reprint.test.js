import { renderChallan } from '../../src/screens/Documents/templates/renderChallan.js';
import {
  callAs,
  readDocument,
  setUpBackend,
  writeDocument,
} from '../support/backend.js';
import {
  createDispatchedChallan,
  createRequestScenario,
  uploadPhoto,
} from '../support/fixtures.js';

setUpBackend();

async function createPrintScenario() {
  const scenario = await createRequestScenario('scheduled');
  const challan = await createDispatchedChallan(
    scenario.warehouse,
    scenario.request,
  );
  return {
    ...scenario,
    challanId: challan.id,
    originalHtml: renderChallan(challan),
    reprintChallan: async () =>
      renderChallan(await readDocument(`challans/${challan.id}`)),
  };
}

test('a reprint is identical after the customer, item and company are renamed', async () => {
  const { request, item, originalHtml, reprintChallan } =
    await createPrintScenario();

  await writeDocument(`partners/${request.customerId}`, { name: 'Renamed' });
  await writeDocument(`stockItems/${item.id}`, { description: 'Renamed' });
  await writeDocument('appConfig/company', {
    name: 'Renamed',
    timeZone: 'Europe/London',
  });

  expect(originalHtml).toContain('Delta Garments');
  expect(await reprintChallan()).toBe(originalHtml);
});

test('a reprint is identical after delivery', async () => {
  const { warehouse, challanId, originalHtml, reprintChallan } =
    await createPrintScenario();

  await callAs(warehouse, 'confirmDelivery', {
    challanId,
    receiverName: 'Imran Hossain',
    proofPhotoUrl: await uploadPhoto(warehouse),
  });

  expect(await reprintChallan()).toBe(originalHtml);
});
