async function openSegment(phone, segment) {
  await phone.selectTab('Logistics');
  await phone.selectTab(segment);
}

async function openRecord(phone, segment, rowPattern) {
  await openSegment(phone, segment);
  await phone.openRow(rowPattern);
}

async function openReturnForm(phone) {
  await openRecord(phone, 'Challans', /Meghna Apparels Dispatched/);
  await phone.pressButton('Record return');
}

export default [
  {
    name: 'request-list',
    login: 'sales',
    showScreen: phone => openSegment(phone, 'Requests'),
  },
  {
    name: 'request-list-empty',
    login: 'sales',
    isEmptyCompany: true,
    showScreen: phone => openSegment(phone, 'Requests'),
  },
  {
    name: 'request-form',
    login: 'sales',
    async showScreen(phone) {
      await openSegment(phone, 'Requests');
      await phone.pressButton('New request');
      await phone.pressButton('Customer');
      await phone.pressButton(/Delta Garments/);
      await phone.pressButton('Add item');
      await phone.pressButton(/BU-6260-112-WH/);
      await phone.fillField('Quantity of BU-6260-112-WH', '450');
    },
  },
  {
    name: 'request-item-picker',
    login: 'sales',
    async showScreen(phone) {
      await openSegment(phone, 'Requests');
      await phone.pressButton('New request');
      await phone.pressButton('Add item');
    },
  },
  {
    name: 'request-submitted',
    login: 'manager',
    showScreen: phone =>
      openRecord(phone, 'Requests', /Delta Garments Submitted/),
  },
  {
    name: 'request-approval-busy',
    login: 'manager',
    async showScreen(phone) {
      await phone.page.route(/\/approveRequest$/, () => {});
      await openRecord(phone, 'Requests', /Delta Garments Submitted/);
      await phone.pressButton('Approve');
    },
  },
  {
    name: 'request-approval-offline',
    login: 'manager',
    async showScreen(phone) {
      await openRecord(phone, 'Requests', /Delta Garments Submitted/);
      await phone.setDeviceState({ isOffline: true });
    },
  },
  {
    name: 'request-rejection',
    login: 'manager',
    async showScreen(phone) {
      await openRecord(phone, 'Requests', /Delta Garments Submitted/);
      await phone.pressButton('Reject');
      await phone.pressButton('Reject request');
    },
  },
  {
    name: 'request-repeat-shortfall',
    login: 'sales',
    async showScreen(phone) {
      await openRecord(phone, 'Requests', /Delta Garments Submitted/);
      await phone.pressButton('Repeat');
    },
  },
  {
    name: 'request-balance-due',
    login: 'sales',
    showScreen: phone =>
      openRecord(phone, 'Requests', /Meghna Apparels Balance due/),
  },
  {
    name: 'request-balance-draft',
    login: 'secondSales',
    async showScreen(phone) {
      await openSegment(phone, 'Requests');
      await phone.searchFor('Turag');
      await phone.openRow(/Turag Trousers Draft/);
    },
  },
  {
    name: 'schedule',
    login: 'warehouse',
    showScreen: phone => openSegment(phone, 'Schedule'),
  },
  {
    name: 'schedule-empty',
    login: 'warehouse',
    async showScreen(phone) {
      await openSegment(phone, 'Schedule');
      // The last day of the strip has no deliveries.
      await phone.pressButton(/^\w+day, \d/);
    },
  },
  {
    name: 'schedule-drag',
    login: 'warehouse',
    async showScreen(phone) {
      await openSegment(phone, 'Schedule');
      const { x, y } = await phone
        .getByRole('button', /Change the slot/)
        .boundingBox();
      await phone.page.mouse.move(x + 20, y + 30);
      await phone.page.mouse.down();
      await phone.page.mouse.move(x + 20, y + 95, { steps: 8 });
    },
  },
  {
    name: 'schedule-month',
    login: 'warehouse',
    async showScreen(phone) {
      await openSegment(phone, 'Schedule');
      await phone.pressButton(/^\w+ \d{4}$/);
    },
  },
  {
    name: 'schedule-slot-form',
    login: 'warehouse',
    async showScreen(phone) {
      await openSegment(phone, 'Schedule');
      await phone.pressButton(/Change the slot/);
    },
  },
  {
    name: 'challan-list',
    login: 'warehouse',
    showScreen: phone => openSegment(phone, 'Challans'),
  },
  {
    name: 'challan-list-empty',
    login: 'warehouse',
    isEmptyCompany: true,
    showScreen: phone => openSegment(phone, 'Challans'),
  },
  {
    name: 'challan-form',
    login: 'warehouse',
    async showScreen(phone) {
      await openRecord(phone, 'Challans', /Padma Knitwear Draft/);
      await phone.pressButton('Edit challan');
    },
  },
  {
    name: 'challan-dispatch-dialog',
    login: 'warehouse',
    async showScreen(phone) {
      await openRecord(phone, 'Challans', /Padma Knitwear Draft/);
      await phone.pressButton('Dispatch');
    },
  },
  {
    name: 'challan-dispatched',
    login: 'warehouse',
    showScreen: phone =>
      openRecord(phone, 'Challans', /Meghna Apparels Dispatched/),
  },
  {
    name: 'challan-delivery-form',
    login: 'warehouse',
    async showScreen(phone) {
      await openRecord(phone, 'Challans', /Meghna Apparels Dispatched/);
      await phone.pressButton('Mark delivered');
      await phone.pressButton('Take photo');
    },
  },
  {
    name: 'challan-delivered',
    login: 'manager',
    showScreen: phone =>
      openRecord(phone, 'Challans', /Padma Knitwear Delivered/),
  },
  {
    name: 'challan-returned',
    login: 'warehouse',
    showScreen: phone =>
      openRecord(phone, 'Challans', /Teesta Textiles Returned/),
  },
  {
    name: 'challan-return-form',
    login: 'warehouse',
    showScreen: openReturnForm,
  },
  {
    name: 'challan-return-form-invalid',
    login: 'warehouse',
    async showScreen(phone) {
      await openReturnForm(phone);
      await phone.pressButton('Wrong shade');
      await phone.pressButton(/WV-3140-112-WH/);
      await phone.fillField('Quantity of WV-3140-112-WH', '650');
      await phone.pressButton('Return to stock');
    },
  },
];
