import { setUpBackend } from '../support/backend.js';
import {
  createDispatchedChallan,
  createDraftChallan,
  createRequestScenario,
} from '../support/fixtures.js';
import { launchAppAs } from '../support/renderApp.jsx';
import { expectText, pressButton, selectTab } from '../support/userActions.js';
import { waitForSharedDocument } from '../support/waitForSharedDocument.js';

setUpBackend();

async function openChallan(createChallan) {
  const { warehouse, request } = await createRequestScenario('scheduled');
  await createChallan(warehouse, request);
  const phone = await launchAppAs(warehouse);
  await selectTab('Logistics');
  await selectTab('Challans');
  await pressButton(/Delta Garments/);
  return phone;
}

test('shares a dispatched challan under its number', async () => {
  const phone = await openChallan(createDispatchedChallan);

  await pressButton('Share PDF');

  expect((await waitForSharedDocument(phone)).fileName).toMatch(
    /^Challan-CH-\d{4}-00001$/,
  );
});

test('shares a draft challan offline, with the cached customer and items', async () => {
  const phone = await openChallan(createDraftChallan);
  phone.setHasNetwork(false);

  await pressButton('Share PDF');

  expect((await waitForSharedDocument(phone)).html).toMatch(
    /DRAFT.*Delta Garments.*Woven fusible/s,
  );
});

test('tells the user when sharing fails', async () => {
  const { services } = await openChallan(createDispatchedChallan);
  services.documentSharing.sharePdf.mockRejectedValue(new Error('ENOSPC'));
  services.crashReporter.reportError.mockReturnValue();

  await pressButton('Share PDF');

  await expectText('The PDF could not be shared. Try again.');
});
