async function openItem(phone, code = 'WV-3140-112-WH') {
  await phone.selectTab('Stock');
  await phone.searchFor(code);
  await phone.openRow(new RegExp(code));
}

async function openMovementForm(phone, type) {
  await openItem(phone);
  await phone.pressButton('Record movement');
  await phone.selectTab(type);
}

async function openScanner(phone) {
  await phone.selectTab('Stock');
  await phone.pressButton('Scan roll');
}

export default [
  {
    name: 'stock-list',
    login: 'warehouse',
    showScreen: phone => phone.selectTab('Stock'),
  },
  {
    name: 'stock-list-low',
    login: 'sales',
    async showScreen(phone) {
      await phone.openRow(/low on stock/);
    },
  },
  {
    name: 'stock-list-no-matches',
    login: 'warehouse',
    async showScreen(phone) {
      await phone.selectTab('Stock');
      await phone.searchFor('velvet');
    },
  },
  {
    name: 'stock-list-empty',
    login: 'warehouse',
    isEmptyCompany: true,
    showScreen: phone => phone.selectTab('Stock'),
  },
  {
    name: 'stock-item',
    login: 'warehouse',
    async showScreen(phone) {
      await openItem(phone);
      await phone.waitForText('Days of cover');
    },
  },
  {
    name: 'stock-item-large-figures',
    login: 'sales',
    async showScreen(phone) {
      await openItem(phone, 'NW-1035-100-WH');
      await phone.waitForText('Days of cover');
    },
  },
  {
    name: 'stock-item-unused',
    login: 'warehouse',
    async showScreen(phone) {
      await openItem(phone, 'WI-4070-150-GY');
      await phone.waitForText('Days of cover');
    },
  },
  {
    name: 'stock-item-commitments',
    login: 'manager',
    async showScreen(phone) {
      await openItem(phone);
      await phone.waitForText('Days of cover');
      await phone.page.getByText('Barcode').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'stock-item-offline',
    login: 'warehouse',
    async showScreen(phone) {
      await phone.setDeviceState({ isOffline: true });
      await openItem(phone);
    },
  },
  {
    name: 'stock-item-form-invalid',
    login: 'warehouse',
    async showScreen(phone) {
      await phone.selectTab('Stock');
      await phone.pressButton('Add item');
      await phone.fillField('Reorder level', '1,250');
      await phone.pressButton('Save item');
    },
  },
  {
    name: 'stock-movements',
    login: 'warehouse',
    async showScreen(phone) {
      await phone.selectTab('Stock');
      await phone.pressButton('Movements');
    },
  },
  {
    name: 'stock-movement-refused',
    login: 'warehouse',
    async showScreen(phone) {
      await openMovementForm(phone, 'Out');
      await phone.fillField('Quantity', '1400');
      await phone.pressButton('Issued to slitting');
      await phone.pressButton('Save movement');
      await phone.waitForText('Insufficient stock');
    },
  },
  {
    name: 'stock-movement-offline',
    login: 'warehouse',
    async showScreen(phone) {
      await openMovementForm(phone, 'Out');
      await phone.setDeviceState({ isOffline: true });
      await phone.fillField('Quantity', '1000');
      await phone.pressButton('Enter in yards');
    },
  },
  {
    name: 'scanner-unknown-code',
    login: 'warehouse',
    async showScreen(phone) {
      await openScanner(phone);
      await phone.pressButton('Turn torch on');
      await phone.setDeviceState({ scan: { text: '4006381333931' } });
      await phone.waitForText('No item has the code 4006381333931');
    },
  },
  {
    name: 'scanner-denied',
    login: 'warehouse',
    async showScreen(phone) {
      await phone.setDeviceState({ isCameraDenied: true });
      await openScanner(phone);
    },
  },
];
