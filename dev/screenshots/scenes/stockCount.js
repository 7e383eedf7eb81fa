async function openStockCount(phone) {
  await phone.selectTab('Stock');
  await phone.pressButton('Stock count');
}

async function enterCount(phone, countedQty) {
  await openStockCount(phone);
  await phone.fillField('Or type the code', 'WI-4070-150-GY');
  await phone.pressButton('Find');
  await phone.fillField('On the shelf', countedQty);
}

export default [
  { name: 'stock-count', login: 'warehouse', showScreen: openStockCount },
  {
    name: 'stock-count-difference',
    login: 'warehouse',
    showScreen: phone => enterCount(phone, '327.5'),
  },
  {
    name: 'stock-count-next',
    login: 'warehouse',
    async showScreen(phone) {
      await enterCount(phone, '340');
      await phone.waitForText('No difference');
      await phone.pressButton('Save count');
      await phone.waitForText('Last counted');
    },
  },
  {
    name: 'stock-count-offline',
    login: 'warehouse',
    async showScreen(phone) {
      await enterCount(phone, '340');
      await phone.setDeviceState({ isOffline: true });
    },
  },
];
