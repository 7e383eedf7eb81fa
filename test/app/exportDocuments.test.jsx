import { createFakePhone, PHOTO_URI } from '../fakes/createFakePhone.jsx';
import { setUpBackend } from '../support/backend.js';
import { openExport } from '../support/exportActions.js';
import { createExportScenario, recordQc } from '../support/exportFixtures.js';
import { uploadPhoto } from '../support/fixtures.js';
import { expectText, pressButton } from '../support/userActions.js';
import { waitForSharedDocument } from '../support/waitForSharedDocument.js';

setUpBackend();

async function openInspectedExport(phone) {
  const { warehouse, exportOrder } = await createExportScenario('qc_pending');
  await recordQc(warehouse, exportOrder, 'pass', {
    photoUrls: [await uploadPhoto(warehouse, 'qc')],
  });
  return openExport(warehouse, phone);
}

test('shares a packing list with the customer and the lines', async () => {
  const phone = await openInspectedExport();

  await pressButton('Packing list');

  expect((await waitForSharedDocument(phone)).html).toMatch(
    /Lanka Shirtmakers.*Woven fusible.*30 m/s,
  );
});

test('shares a QC report with its photo embedded', async () => {
  const phone = await openInspectedExport();

  await pressButton('QC report');

  expect((await waitForSharedDocument(phone)).html).toContain(PHOTO_URI);
});

test('asks before sharing a QC report whose photo could not be loaded', async () => {
  const mediaStore = {
    getImageSource: jest.fn().mockRejectedValue(new Error('ENETUNREACH')),
  };
  const phone = await openInspectedExport(createFakePhone({ mediaStore }));

  await pressButton('QC report');
  await expectText('1 photo could not be loaded');
  await pressButton('Share anyway');

  expect((await waitForSharedDocument(phone)).html).toContain(
    'This photo could not be loaded',
  );
});
