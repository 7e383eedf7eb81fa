import { restartWithDocuments } from '../phoneStorage.js';

const DRAFT = /Lanka Shirtmakers Draft/;
const UNINSPECTED = /Lanka Shirtmakers QC pending/;
const AWAITING_REVIEW = /Tailoring QC pending/;
const FAILED = /Tailoring QC failed/;
const REJECTED = /Hawassa Suiting QC failed/;
const PASSED = /Hawassa Suiting QC passed/;
const SHIPPED = /Lanka Shirtmakers Shipped/;

/** A scene that opens the export list, then the row `rowPattern`, then runs `interact(phone)`. */
function createScene(name, login, rowPattern, interact) {
  return {
    name,
    login,
    async showScreen(phone) {
      await phone.selectTab('Logistics');
      await phone.selectTab('Exports');
      if (rowPattern) {
        await phone.openRow(rowPattern);
      }
      await interact?.(phone);
    },
  };
}

function waitForPhotos(phone) {
  return phone.page
    .getByRole('button', { name: /^Photo \d/ })
    .last()
    .locator('img')
    .waitFor({ state: 'attached' });
}

// Offline, so that no photo or record reaches the server.
async function fillQcForm(phone) {
  await phone.setDeviceState({ isOffline: true });
  await phone.pressButton('Record QC');
  for (const [label, reading, result] of [
    ['Shade', '4-5', 'Pass'],
    ['Width', '112', 'Pass'],
    ['Bonding strength', '8.2', 'Fail'],
  ]) {
    await phone.fillField(label, reading);
    await phone.getByRole('radio', `${label}: ${result}`).click();
  }
  await phone.pressButton('Take photo');
  await phone.pressButton('From gallery');
}

async function restartWithDraft(phone) {
  await fillQcForm(phone);
  await phone.waitForText('2 of 6');
  await phone.page.reload();
  await phone.waitForText('Finish your QC result');
}

export default [
  createScene('export-list', 'manager', null, phone =>
    phone.waitForText('Hawassa Suiting'),
  ),
  {
    ...createScene('export-list-empty', 'sales', null, phone =>
      phone.waitForText('No exports yet'),
    ),
    isEmptyCompany: true,
  },
  createScene('export-form-errors', 'sales', null, async phone => {
    await phone.pressButton('New export');
    await phone.pressButton('Save export');
  }),
  createScene('export-form-inspected', 'manager', PASSED, phone =>
    phone.pressButton('Edit export'),
  ),
  createScene('export-draft', 'sales', DRAFT),
  createScene('export-uninspected', 'warehouse', UNINSPECTED),
  createScene('export-review', 'manager', AWAITING_REVIEW, waitForPhotos),
  createScene('export-failed', 'warehouse', FAILED, waitForPhotos),
  createScene('export-rejected', 'sales', REJECTED, waitForPhotos),
  createScene('export-ship-dialog', 'warehouse', PASSED, phone =>
    phone.pressButton('Ship'),
  ),
  createScene('export-shipped', 'sales', SHIPPED, phone =>
    phone.page.getByText(/^Shipped by/).scrollIntoViewIfNeeded(),
  ),
  createScene('export-archived', 'manager', /^Archived/, phone =>
    phone.openRow(/Tailoring Archived/),
  ),
  createScene('qc-form', 'warehouse', UNINSPECTED, fillQcForm),
  createScene('qc-camera-denied', 'warehouse', UNINSPECTED, async phone => {
    await phone.setDeviceState({ isCameraDenied: true });
    await phone.pressButton('Record QC');
    await phone.pressButton('Take photo');
    await phone.getByRole('button', 'Open settings').scrollIntoViewIfNeeded();
  }),
  createScene('qc-uploading', 'warehouse', UNINSPECTED, async phone => {
    await phone.page.route(/handleMediaRequest/, () => {});
    await phone.pressButton('Record QC');
    await phone.pressButton('Take photo');
    await phone.page.getByText('Items to inspect').scrollIntoViewIfNeeded();
  }),
  createScene('qc-upload-failed', 'warehouse', UNINSPECTED, async phone => {
    await phone.setDeviceState({ photoUri: 'data:text/plain,invoice' });
    await phone.pressButton('Record QC');
    await phone.pressButton('From gallery');
    await phone.waitForText('Failed');
    await phone.page.getByText('Items to inspect').scrollIntoViewIfNeeded();
  }),
  createScene('qc-saved-offline', 'warehouse', UNINSPECTED, async phone => {
    await fillQcForm(phone);
    await phone.getByRole('radio', 'Shrinkage: Pass').click();
    await phone.pressButton('Submit QC result');
    await phone.waitForText('Quality control');
  }),
  createScene('qc-draft-reminder', 'warehouse', UNINSPECTED, restartWithDraft),
  createScene('qc-draft-restored', 'warehouse', UNINSPECTED, async phone => {
    await restartWithDraft(phone);
    await phone.openRow(/Finish your QC result/);
  }),
  createScene('qc-changed-lines', 'warehouse', UNINSPECTED, async phone => {
    await restartWithDraft(phone);
    await restartWithDocuments(phone, {
      exports: exportOrders =>
        exportOrders.map(exportOrder => ({
          ...exportOrder,
          lines: exportOrder.lines.map(line => ({ ...line, qty: '750.000' })),
        })),
    });
    await phone.openRow(/Finish your QC result/);
  }),
  createScene('qc-rejection', 'manager', AWAITING_REVIEW, phone =>
    phone.pressButton('Reject'),
  ),
  createScene('qc-photo-viewer', 'manager', AWAITING_REVIEW, phone =>
    phone.pressButton('Photo 1'),
  ),
];
