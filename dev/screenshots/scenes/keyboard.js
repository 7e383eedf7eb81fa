async function openMovementForm(phone) {
  await phone.selectTab('Stock');
  await phone.openRow(/BU-6260-112-BK/);
  await phone.pressButton('Record movement');
}

const SCREENS_BY_NAME = {
  async 'keyboard-movement'(phone) {
    await openMovementForm(phone);
    await phone.fillField('Quantity', '250');
  },
  async 'keyboard-movement-invalid'(phone) {
    await openMovementForm(phone);
    await phone.pressButton('Save movement');
    await phone.fillField('Reason', '');
  },
  async 'keyboard-item-form'(phone) {
    await phone.selectTab('Stock');
    await phone.pressButton('Add item');
    await phone.fillField('Reorder level', '1500');
  },
  async 'keyboard-item-picker'(phone) {
    await phone.pressButton('Stock count');
    await phone.pressButton('Choose an item');
    await phone.searchFor('collar');
  },
  async 'keyboard-scanner-denied'(phone) {
    await phone.setDeviceState({ isCameraDenied: true });
    await phone.pressButton('Stock count');
    await phone.fillField('Or type the code', 'WV-3140');
  },
};

export default Object.entries(SCREENS_BY_NAME).map(([name, showScreen]) => ({
  name,
  login: 'warehouse',
  hasKeyboard: true,
  showScreen,
}));
