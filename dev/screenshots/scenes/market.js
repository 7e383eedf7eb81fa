/** A scene that runs `showScreen` from the Market segment. */
function createMarketScene(name, showScreen) {
  return {
    name,
    login: 'sales',
    async showScreen(phone) {
      await phone.selectTab('Partners');
      await phone.selectTab('Market');
      await showScreen?.(phone);
    },
  };
}

export default [
  createMarketScene('market-list', phone => phone.waitForText('BDT 47.50')),
  { ...createMarketScene('market-list-empty'), isEmptyCompany: true },
  createMarketScene('market-list-pending', async phone => {
    await phone.setDeviceState({ isOffline: true });
    await phone.pressButton('Add brand or competitor');
    await phone.fillField('Name', 'Bellamy Row');
    await phone.fillField('Price per metre', '999999.9999');
    await phone.pressButton('Save');
    await phone.waitForText('BDT 999,999.9999');
  }),
  createMarketScene('market-form-invalid', async phone => {
    await phone.pressButton('Add brand or competitor');
    await phone.fillField('Price per metre', '1,250');
    await phone.pressButton('Save');
  }),
  createMarketScene('market-detail', phone => phone.openRow(/Eastbond/)),
  createMarketScene('market-detail-colleague', phone =>
    phone.openRow(/Fjellmark/),
  ),
  createMarketScene('market-detail-no-price', phone => phone.openRow(/Corvo/)),
  createMarketScene('market-price-form', async phone => {
    await phone.openRow(/Northvale/);
    await phone.pressButton('Add price');
  }),
];
