import { mkdir, readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createPhoneDriver, launchBrowser } from '../browser.js';
import { getPreviewPort, HOST } from '../emulatorSettings.js';
import { runScript } from '../runScript.js';
import { TEST_LOGINS } from '../testLogins.js';

// Usage, while `npm run dev` is running:
// npm run screenshots -- [NAME_PATTERN] [--empty] [--large-text]
//
// Each file in scenes/ exports a list of `{ name, login, showScreen(phone) }`. `login` is a key of
// TEST_LOGINS, or null. A scene leaves the server's data unchanged. With `--empty`, only the scenes
// with `isEmptyCompany` run, which need `npm run dev -- --empty`. A scene with `hasKeyboard` gets the
// viewport that an open keyboard leaves.

const OUTPUT_DIRECTORY = 'screenshots';
const RENDER_DELAY_MS = 400;
const KEYBOARD_HEIGHT = 300;
const LARGE_TEXT_SCALE = 1.3;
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

/** Runs in the page. Tabs are skipped, because the app limits the scale of their labels. */
function scaleText(scale) {
  const { document, getComputedStyle } = globalThis;
  const textStyles = [
    ...document.querySelectorAll(':is([dir=auto], span):not([role=tab] *)'),
  ].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of textStyles) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** Writes one picture with the page in every variant, side by side. */
async function captureVariants(browser, page, path, keyboardHeight) {
  const images = [];
  for (const { colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({
      ...viewport,
      height: viewport.height - keyboardHeight,
    });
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
    options: {
      empty: { type: 'boolean', default: false },
      'large-text': { type: 'boolean', default: false },
    },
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
  for (const { name, login, hasKeyboard, showScreen } of scenes) {
    const path = `${OUTPUT_DIRECTORY}/${name}${options['large-text'] ? '-large-text' : ''}.png`;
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
    if (options['large-text']) {
      await phone.page.waitForTimeout(RENDER_DELAY_MS);
      await phone.page.evaluate(scaleText, LARGE_TEXT_SCALE);
    }
    await captureVariants(
      browser,
      phone.page,
      path,
      hasKeyboard ? KEYBOARD_HEIGHT : 0,
    );
    await phone.page.close();
  }
  consoleMessages.forEach(message =>
    console.warn(`Browser console: ${message}`),
  );
  return failureCount > 0 ? 1 : 0;
});
