import { screen, waitFor } from '@testing-library/react-native';
import { createFakeMediaStore } from '../fakes/createFakeMediaStore.js';
import { createFakePhone } from '../fakes/createFakePhone.jsx';
import { readCollection, setUpBackend } from '../support/backend.js';
import { openExport, passChecks } from '../support/exportActions.js';
import { createExportScenario, saveExport } from '../support/exportFixtures.js';
import { launchApp } from '../support/renderApp.jsx';
import {
  expectNoText,
  expectText,
  fillField,
  pressButton,
} from '../support/userActions.js';

setUpBackend();

/** Opens the QC form, enters a shade of 4-5 and passes every check. */
async function fillQcForm(phone = createFakePhone()) {
  const { sales, warehouse, item, exportOrder } =
    await createExportScenario('qc_pending');
  await openExport(warehouse, phone);
  await pressButton('Record QC');
  await fillField('Shade', '4-5');
  await passChecks();
  return {
    phone,
    changeQuantity: qty =>
      saveExport(sales, exportOrder, { lines: [{ itemId: item.id, qty }] }),
    readStoredDrafts: kind =>
      phone.services.storage.getItem(`drafts/${warehouse.id}/${kind}`),
  };
}

async function takePhoto(photoNumber = 1) {
  await pressButton('Take photo');
  await expectText(`${photoNumber} of 6`);
}

async function submitAndReadRecords() {
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Uploading photo').length).toBe(0),
  );
  await pressButton('Submit QC result');
  await expectText('Waiting for a manager’s approval');
  return readCollection('qcRecords');
}

test('names the unanswered check and disables submission', async () => {
  const { warehouse } = await createExportScenario('qc_pending');
  await openExport(warehouse);
  await pressButton('Record QC');

  await passChecks(['Shade', 'Width', 'Bonding strength']);

  await expectText('Mark Shrinkage as Pass or Fail to submit.');
  expect(
    screen.getByRole('button', { name: 'Submit QC result' }),
  ).toBeDisabled();
});

test('restores readings and photos from the dashboard after a restart', async () => {
  const { phone } = await fillQcForm();
  await takePhoto();

  await launchApp(phone);
  await pressButton(/Finish your QC result/);
  const [qcRecord] = await submitAndReadRecords();

  expect(qcRecord.checks[0]).toEqual({
    name: 'shade',
    value: '4-5',
    pass: true,
  });
  expect(qcRecord.photoUrls).toEqual([expect.stringMatching(/^media:\/\//)]);
});

test('deletes the draft and its photo entries on save', async () => {
  const { readStoredDrafts } = await fillQcForm();
  await takePhoto();

  await submitAndReadRecords();

  await waitFor(async () =>
    expect(await readStoredDrafts('qcPhotos')).toBe('{}'),
  );
  expect(await readStoredDrafts('qcForms')).toBe('{}');
});

test('deletes the draft and its uploads on discard', async () => {
  const mediaStore = createFakeMediaStore();
  const { readStoredDrafts } = await fillQcForm(
    createFakePhone({ mediaStore }),
  );
  await takePhoto();

  await pressButton('Back');
  await pressButton('Discard');

  await expectText('Timeline');
  expect(await readStoredDrafts('qcForms')).toBe('{}');
  expect(mediaStore.localUrisByUrl.size).toBe(0);
});

test('discarding a restored draft removes it from the dashboard', async () => {
  const { phone } = await fillQcForm();
  await launchApp(phone);
  await pressButton(/Finish your QC result/);

  await pressButton('Discard draft');
  await pressButton('Discard');

  await expectText('Needs attention');
  await expectNoText('Finish your QC result');
});

test('offers no seventh photo until one is removed', async () => {
  await fillQcForm(createFakePhone({ mediaStore: createFakeMediaStore() }));
  for (const photoNumber of [1, 2, 3, 4, 5, 6]) {
    await takePhoto(photoNumber);
  }
  await expectNoText('Take photo');

  await pressButton('Remove Photo 2');

  await expectText('Take photo');
});

test('links to the settings when the camera is denied', async () => {
  const { phone } = await fillQcForm();
  phone.services.camera.takePhoto.mockResolvedValue({ status: 'denied' });

  await pressButton('Take photo');
  await pressButton('Open settings');

  expect(phone.services.device.openSettings).toHaveBeenCalledTimes(1);
});

test('saves the record without a photo whose upload fails, and says so', async () => {
  const { phone } = await fillQcForm();
  await takePhoto(1);
  phone.services.camera.takePhoto.mockResolvedValue({
    status: 'selected',
    uri: 'data:text/plain,invoice',
  });
  await takePhoto(2);

  const [qcRecord] = await submitAndReadRecords();

  expect(qcRecord.photoUrls).toHaveLength(1);
  await expectText('1 photo is not on the record yet');
  await expectText('This file is not a JPEG, PNG or WebP photo.');
});

test('adds a photo taken offline to its record after a restart', async () => {
  const { phone } = await fillQcForm();
  phone.setHasNetwork(false);
  await expectText(/^Offline/);
  await takePhoto();
  await pressButton('Submit QC result');
  await expectText('Adding photos needs a connection.');

  await launchApp(phone);
  phone.setHasNetwork(true);
  await pressButton(/Add 1 photo to your QC record/);
  await pressButton('Add to record');

  await expectNoText('1 photo is not on the record yet');
  expect(await readCollection('qcRecords')).toMatchObject([
    { photoUrls: [expect.stringMatching(/^media:\/\//)] },
  ]);
});

describe('when the lines of the export change', () => {
  async function expectResubmissionWithReadings() {
    await pressButton('I inspected these items');
    expect(await submitAndReadRecords()).toMatchObject([
      {
        inspectedLines: [{ qty: '40.000' }],
        checks: [{ value: '4-5' }, {}, {}, {}],
      },
    ]);
  }

  test('the open form keeps its readings', async () => {
    const { changeQuantity } = await fillQcForm();

    await changeQuantity('40');

    await expectResubmissionWithReadings();
  });

  test('a queued record that is refused reopens with its readings', async () => {
    const { phone, changeQuantity } = await fillQcForm();
    phone.setHasNetwork(false);
    await pressButton('Submit QC result');
    await expectText('Pending');

    await changeQuantity('40');
    phone.setHasNetwork(true);
    await expectText('Not sent: QC result');
    await pressButton('Record QC');

    await expectResubmissionWithReadings();
    await expectNoText('Not sent: QC result');
  });
});
