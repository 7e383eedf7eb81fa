import { chromium } from 'playwright-core';
import { findChromiumPath } from './prerequisites.js';
import { TEST_PASSWORD } from './testLogins.js';

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-background-networking', '--disable-gpu'],
  });
}

/** Operates the app in a Playwright `page` by role and label, as a user does. */
export function createPhoneDriver(page) {
  // Screens below a sheet stay in the page, so the last match is the one on top.
  const getByRole = (role, name) =>
    page.getByRole(role, { name, exact: true }).last();

  const driver = {
    page,
    getByRole,
    pressButton: name => getByRole('button', name).click(),
    selectTab: name => getByRole('tab', name).click(),
    /** Opens the first row whose text matches the regular expression `name`. */
    openRow: name => page.getByRole('button', { name }).first().click(),
    fillField: (name, text) => getByRole('textbox', name).fill(text),
    searchFor: text => page.getByRole('searchbox').last().fill(text),
    waitForText: text =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .last()
        .waitFor(),
    /** Sets fields of dev/preview/deviceStore.js. */
    setDeviceState: changes =>
      page.evaluate(state => globalThis.deviceStore.setState(state), changes),

    async signIn({ email }, password = TEST_PASSWORD) {
      await driver.fillField('Email', email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await driver.pressButton('Log in');
    },

    async waitUntilSynced() {
      await driver.selectTab('More');
      await page.getByText(/^Last syncedToday/).waitFor();
      await driver.selectTab('Dashboard');
    },

    async signOut() {
      await driver.selectTab('More');
      await driver.pressButton('Logout');
      await driver.pressButton('Log out');
    },
  };
  return driver;
}
