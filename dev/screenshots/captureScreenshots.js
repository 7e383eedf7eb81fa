import { mkdir, readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createPhoneDriver, launchBrowser } from '../browser.js';
import { getPreviewPort, HOST } from '../emulatorSettings.js';
import { runScript } from '../runScript.js';
import { TEST_LOGINS } from '../testLogins.js';

// Usage, while `npm run dev` is running: npm run screenshots -- [NAME_PATTERN] [--empty]
//
// Each file in scenes/ exports a list of `{ name, login, isEmptyCompany?, showScreen(phone) }`.
// `login` is a key of TEST_LOGINS, or null. A scene leaves the server's data unchanged. With
// `--empty`, only the scenes for `npm run dev -- --empty` run.

const OUTPUT_DIRECTORY = 'screenshots';
const RENDER_DELAY_MS = 400;
const VARIANTS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { colorScheme: 'light', viewport: { width: 360, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 360, height: 640 } },
];

const consoleMessages = new Set();
const storageStatesByLogin = {};

async function loadScenes() {
  const fileNames = await readdir(new URL('scenes', import.meta.url));
  const modules = await Promise.all(
    fileNames.map(fileName => import(`./scenes/${fileName}`)),
  );
  return modules.flatMap(sceneModule => sceneModule.default);
}

async function openPhone(browser, storageState) {
  const page = await browser.newPage({ ...VARIANTS[0], storageState });
  page.on('pageerror', error => console.error(`  page error: ${error.stack}`));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      consoleMessages.add(message.text().slice(0, 400));
    }
  });
  await page.goto(`http://${HOST}:${getPreviewPort()}/phone.html`, {
    timeout: 180_000,
  });
  return createPhoneDriver(page);
}

/** Returns the browser storage of a phone that has logged in and synced. */
async function getStorageState(browser, login) {
  if (login && !storageStatesByLogin[login]) {
    const phone = await openPhone(browser);
    await phone.signIn(TEST_LOGINS[login]);
    await phone.waitUntilSynced();
    storageStatesByLogin[login] = await phone.page
      .context()
      .storageState({ indexedDB: true });
    await phone.page.close();
  }
  return storageStatesByLogin[login];
}

/** Writes one picture with the page in every variant, side by side. */
async function captureVariants(browser, page, path) {
  const images = [];
  for (const { colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RENDER_DELAY_MS);
    images.push(
      `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`,
    );
  }
  const sheetPage = await browser.newPage({
    viewport: { width: 1540, height: 860 },
  });
  await sheetPage.setContent(
    `<body style="display: flex; align-items: start; gap: 8px; background: gray">${images.join('')}`,
  );
  await sheetPage.screenshot({ path });
  await sheetPage.close();
}

runScript(async ({ addCleanup }) => {
  const {
    values: options,
    positionals: [namePattern = ''],
  } = parseArgs({
    options: { empty: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const scenes = (await loadScenes()).filter(
    ({ name, isEmptyCompany = false }) =>
      name.match(namePattern) && isEmptyCompany === options.empty,
  );
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  let failureCount = 0;
  for (const { name, login, showScreen } of scenes) {
    const path = `${OUTPUT_DIRECTORY}/${name}.png`;
    console.log(path);
    const phone = await openPhone(
      browser,
      await getStorageState(browser, login),
    );
    try {
      await showScreen(phone);
    } catch (error) {
      failureCount += 1;
      console.error(`  Scene failed: ${error.message}`);
    }
    await captureVariants(browser, phone.page, path);
    await phone.page.close();
  }
  consoleMessages.forEach(message =>
    console.warn(`Browser console: ${message}`),
  );
  return failureCount > 0 ? 1 : 0;
});
