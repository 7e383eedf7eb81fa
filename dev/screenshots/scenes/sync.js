async function openItem(phone) {
  await phone.selectTab('Stock');
  await phone.searchFor('WV-3140-112-WH');
  await phone.openRow(/WV-3140-112-WH/);
}

async function saveMovement(phone, type) {
  await phone.pressButton('Record movement');
  await phone.selectTab(type);
  await phone.fillField('Quantity', '250');
  await phone.fillField('Reason', 'Production');
  await phone.pressButton('Save movement');
}

/** Queues a new item and its opening stock offline, and opens More. */
async function queueChanges(phone) {
  await phone.selectTab('Stock');
  await phone.setDeviceState({ isOffline: true });
  await phone.pressButton('Add item');
  await phone.fillField('Code', 'WV-3200-112-IV');
  await phone.fillField('Description', 'Woven jacket front fusible, 200 gsm');
  await phone.fillField('Width', '112');
  await phone.fillField('Colour', 'Ivory');
  await phone.pressButton('Save item');
  await saveMovement(phone, 'In');
  await phone.pressButton('Back');
  await phone.selectTab('More');
}

/** Goes online to a `saveStockItem` that answers with the callable error `status`. */
async function refuseItem(phone, status, details) {
  await phone.page.route(/\/saveStockItem$/, route =>
    route.fulfill({ status: 400, json: { error: { status, details } } }),
  );
  await phone.setDeviceState({ isOffline: false });
}

async function showNotSent(phone) {
  await queueChanges(phone);
  await refuseItem(phone, 'INVALID_ARGUMENT', {
    reason: 'invalid_field',
    issue: { code: 'duplicateCode' },
  });
  await phone.waitForText('Not sent');
}

async function sendUnansweredStockOut(phone) {
  await phone.page.route(/\/postMovement$/, () => {});
  await openItem(phone);
  await Promise.all([
    phone.page.waitForRequest(/\/postMovement$/),
    saveMovement(phone, 'Out'),
  ]);
}

const SCREENS_BY_NAME = {
  async 'sync-offline'(phone) {
    await phone.selectTab('Stock');
    await phone.setDeviceState({ isOffline: true });
    await phone.waitForText(/gsm$/);
  },
  async 'sync-failed'(phone) {
    await phone.selectTab('More');
    await phone.page.route(/\/Listen\/channel/, () => {});
    await phone.page.route(/runAggregationQuery/, route =>
      route.fulfill({
        status: 403,
        json: { error: { status: 'PERMISSION_DENIED', message: 'Denied' } },
      }),
    );
    await phone.page.reload();
    await phone.waitForText('Couldn’t sync with the server.');
  },
  'sync-pending': queueChanges,
  async 'sync-sign-out-warning'(phone) {
    await queueChanges(phone);
    await phone.pressButton('Logout');
  },
  'sync-not-sent': showNotSent,
  async 'sync-pending-list'(phone) {
    await showNotSent(phone);
    await phone.pressButton('See all');
  },
  async 'sync-discard'(phone) {
    await showNotSent(phone);
    await phone.pressButton('Discard');
  },
  async 'sync-all-sent'(phone) {
    await showNotSent(phone);
    await phone.pressButton('See all');
    await phone.pressButton('Discard');
    await phone.pressButton('Discard change');
  },
  async 'sync-not-confirmed-form'(phone) {
    await sendUnansweredStockOut(phone);
    await phone.waitForText(/^Not confirmed: the server/);
  },
  async 'sync-not-confirmed-detail'(phone) {
    await sendUnansweredStockOut(phone);
    await phone.page.reload();
    await openItem(phone);
  },
  async 'sync-not-confirmed-more'(phone) {
    await sendUnansweredStockOut(phone);
    await phone.page.reload();
    await phone.selectTab('More');
  },
  async 'sync-conflict'(phone) {
    await openItem(phone);
    await phone.pressButton('Edit item');
    await phone.fillField('Colour', 'Ivory');
    await phone.fillField('Reorder level', '2000');
    await refuseItem(phone, 'ABORTED', {
      reason: 'version_conflict',
      serverDocument: {
        code: 'WV-3140-112-WH',
        barcode: '8941100000011',
        description: 'Woven collar fusible, 140 gsm',
        widthCm: 112,
        unit: 'm',
        colour: 'Optical white',
        reorderLevel: '1500.000',
      },
    });
    await phone.pressButton('Save item');
    await phone.waitForText('Server version');
  },
};

export default Object.entries(SCREENS_BY_NAME).map(([name, showScreen]) => ({
  name,
  login: 'warehouse',
  showScreen,
}));
