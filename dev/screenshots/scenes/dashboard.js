/** Runs in the page. Clears all but `cardCount` cached cards, at a version that no sync replaces. */
async function limitCachedCards(cardCount) {
  const { storage } = globalThis.services;
  const keys = await storage.getAllKeys();
  const shardKey = keys.find(key => key.includes('/decisionPoints/'));
  const cards = JSON.parse(await storage.getItem(shardKey))
    .sort((left, right) => right.count - left.count)
    .map((card, cardIndex) => ({
      ...card,
      count: cardIndex < cardCount ? card.count : 0,
      version: Number.MAX_SAFE_INTEGER,
    }));
  await storage.setItem(shardKey, JSON.stringify(cards));
}

async function waitForDashboard({ page, waitForText }) {
  await waitForText('Needs attention');
  await page.getByLabel('Loading').last().waitFor({ state: 'detached' });
}

export default [
  ...['manager', 'sales', 'warehouse'].map(login => ({
    name: `dashboard-${login}`,
    login,
    showScreen: waitForDashboard,
  })),
  ...[0, 1, 2, 3, 4, 5].map(cardCount => ({
    name: `dashboard-cards-${cardCount}`,
    login: 'manager',
    async showScreen(phone) {
      await waitForDashboard(phone);
      await phone.setDeviceState({ isOffline: true });
      await phone.page.evaluate(limitCachedCards, cardCount);
      await phone.page.reload();
      await waitForDashboard(phone);
    },
  })),
  {
    name: 'dashboard-empty',
    login: 'manager',
    isEmptyCompany: true,
    showScreen: phone => phone.waitForText('No items need attention'),
  },
];
