import { restartWithDocuments } from '../phoneStorage.js';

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
      await restartWithDocuments(phone, {
        decisionPoints: cards =>
          cards
            .sort((left, right) => right.count - left.count)
            .map((card, cardIndex) =>
              cardIndex < cardCount ? card : { ...card, count: 0 },
            ),
      });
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
