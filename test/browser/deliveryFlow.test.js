import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createPhoneDriver, launchBrowser } from '../../dev/browser.js';
import { stopProcess, waitForOutput } from '../../dev/childProcesses.js';
import {
  getPortOffset,
  getPreviewPort,
  HOST,
} from '../../dev/emulatorSettings.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';

// This file starts the dev command, with emulators of its own, and compiles the preview.
jest.setTimeout(900_000);

const PORT_OFFSET = getPortOffset() + 10_000;
const ACTION_TIMEOUT_MS = 120_000;

function spawnDevCommand() {
  return spawn('node', ['dev/start.js', '--empty'], {
    env: { ...process.env, PORT_OFFSET },
  });
}

async function openPhone(browser, login) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // The first load compiles every library, so only the test's timeout limits it.
  await page.goto(`http://${HOST}:${getPreviewPort(PORT_OFFSET)}/phone.html`, {
    timeout: 0,
  });
  const phone = createPhoneDriver(page);
  await phone.signIn(login);
  await phone.waitUntilSynced();
  return phone;
}

async function addItemWithStock(phone) {
  await phone.selectTab('Stock');
  await phone.pressButton('Add item');
  await phone.fillField('Code', 'WV-100');
  await phone.fillField('Description', 'Woven fusible');
  await phone.fillField('Width', '112');
  await phone.fillField('Colour', 'White');
  await phone.pressButton('Save item');
  await phone.pressButton('Record movement');
  await phone.fillField('Quantity', '100');
  await phone.pressButton('Opening stock');
  await phone.pressButton('Save movement');
  await phone.waitForText('100 m left');
  await phone.pressButton('Back');
}

async function addCustomer(phone) {
  await phone.selectTab('Partners');
  await phone.pressButton('Add customer');
  await phone.fillField('Name', 'Delta Garments');
  await phone.pressButton('Save');
  await phone.waitForText('Partner saved');
  await phone.page.reload();
}

async function submitRequest(phone) {
  await phone.selectTab('Logistics');
  await phone.pressButton('New request');
  await phone.pressButton('Customer');
  await phone.pressButton(/Delta Garments/);
  await phone.pressButton('Add item');
  await phone.pressButton(/Woven fusible/);
  await phone.fillField('Quantity of WV-100', '30');
  await phone.fillField('Delivery address', 'Plot 14, Konabari');
  await phone.pressButton('Submit');
  await phone.waitForText(/^Request DR-/);
}

async function approveRequest(phone) {
  await phone.pressButton(/Request to approve/);
  await phone.pressButton(/Delta Garments/);
  await phone.pressButton('Approve');
  await phone.waitForText('Waiting for a delivery slot');
}

async function scheduleAndDrag(phone) {
  await phone.selectTab('Logistics');
  await phone.selectTab('Schedule');
  await phone.pressButton('Set slot');
  await phone.pressButton('Time');
  await phone.getByRole('spinbutton', 'Hour picker').fill('10');
  await phone.pressButton('OK');
  await phone.fillField('Vehicle', 'DM 11-4821');
  await phone.pressButton('Save slot');
  await phone.getByRole('button', 'Save slot').waitFor({ state: 'detached' });

  const dragHandle = phone.getByRole('button', /^Change the slot/);
  await dragHandle.hover();
  const { x } = await dragHandle.boundingBox();
  const { y } = await phone.page
    .getByText('13:00', { exact: true })
    .boundingBox();
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 24, y + 14, { steps: 30 });
  await phone.page.mouse.up();
  await phone.waitForText('Moved to 13:00');
}

async function dispatchAndDeliver(phone) {
  await phone.pressButton(/Delta Garments/);
  await phone.pressButton('Create challan');
  await phone.fillField('Driver', 'Jamal Uddin');
  await phone.pressButton('Save challan');
  await phone.pressButton('Dispatch');
  await phone.pressButton('Dispatch now');
  await phone.pressButton('Mark delivered');
  await phone.fillField('Received by', 'Imran Hossain');
  await phone.pressButton('Take photo');
  await phone.getByRole('img', 'Proof of delivery photo').waitFor();
  await phone.pressButton('Confirm delivery');
  await phone.waitForText('Delivered');
}

test('reports a busy port in one line', async () => {
  const server = createServer().listen(getPreviewPort(PORT_OFFSET), HOST);
  await once(server, 'listening');

  const output = await waitForOutput(spawnDevCommand(), 'PORT_OFFSET');
  await once(server.close(), 'close');

  expect(output).toMatch(
    /^Port \d+ \(browser preview\) is not available: EADDRINUSE\. [^\n]+\n$/,
  );
});

describe('the dev command with --empty', () => {
  let devProcess;
  let browser;

  beforeAll(async () => {
    devProcess = spawnDevCommand();
    await waitForOutput(devProcess, 'Buckram is running at');
    browser = await launchBrowser();
  });

  afterAll(async () => {
    await browser?.close();
    await stopProcess(devProcess);
  });

  test('takes a typed item and customer to a delivered challan whose photo a manager opens', async () => {
    const warehousePhone = await openPhone(browser, TEST_LOGINS.warehouse);
    const salesPhone = await openPhone(browser, TEST_LOGINS.sales);
    const managerPhone = await openPhone(browser, TEST_LOGINS.manager);

    await addItemWithStock(warehousePhone);
    await addCustomer(salesPhone);
    await submitRequest(salesPhone);
    await approveRequest(managerPhone);
    await scheduleAndDrag(warehousePhone);
    await dispatchAndDeliver(warehousePhone);

    await salesPhone.pressButton('Back');
    await salesPhone.selectTab('Stock');
    await salesPhone.waitForText('70 m');
    await managerPhone.pressButton('Open challan');
    await managerPhone.pressButton('Proof of delivery photo');
    const photo = managerPhone.page.getByRole('dialog').locator('img');
    expect(
      await photo.evaluate(image =>
        image.decode().then(() => image.naturalWidth),
      ),
    ).toBe(480);
  });
});
