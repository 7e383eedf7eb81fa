const LONG_NAME =
  'Bangladesh International Composite Knit and Woven Mills Ltd.';

async function openPartner(phone) {
  await phone.selectTab('Partners');
  await phone.openRow(/Delta Garments Bangladesh/);
  // Prices are the last collection that the cache loads.
  await phone.waitForText('USD 0.4125');
}

async function openNewCustomerForm(phone, name) {
  await phone.selectTab('Partners');
  await phone.pressButton('Add customer');
  await phone.fillField('Name', name);
}

/** A scene that presses `buttonNames` in turn on the detail of Delta Garments. */
function createDetailScene(name, login, ...buttonNames) {
  return {
    name,
    login,
    async showScreen(phone) {
      await openPartner(phone);
      for (const buttonName of buttonNames) {
        await phone.pressButton(buttonName);
      }
    },
  };
}

export default [
  {
    name: 'partner-list',
    login: 'sales',
    showScreen: phone => phone.selectTab('Partners'),
  },
  {
    name: 'partner-list-empty',
    login: 'sales',
    isEmptyCompany: true,
    showScreen: phone => phone.selectTab('Partners'),
  },
  {
    name: 'partner-search-phone',
    login: 'sales',
    async showScreen(phone) {
      await phone.selectTab('Partners');
      await phone.searchFor('01700-000');
    },
  },
  {
    name: 'partner-form-similar-name',
    login: 'sales',
    showScreen: phone => openNewCustomerForm(phone, 'Delta Garment Ltd.'),
  },
  {
    name: 'partner-form-invalid',
    login: 'sales',
    async showScreen(phone) {
      await openNewCustomerForm(phone, 'Karnaphuli Denim');
      await phone.fillField('Phone', '0171');
      await phone.pressButton('Save');
    },
  },
  {
    name: 'partner-pending-long-name',
    login: 'sales',
    async showScreen(phone) {
      await openNewCustomerForm(phone, LONG_NAME);
      await phone.setDeviceState({ isOffline: true });
      await phone.fillField(
        'Contact name',
        'Mohammad Mostafizur Rahman Chowdhury',
      );
      await phone.fillField('Phone', '01700-000199');
      await phone.fillField('Email', 'mostafiz@mills.example');
      await phone.pressButton('Save');
      await phone.openRow(/Bangladesh International/);
    },
  },
  createDetailScene('partner-detail', 'sales'),
  createDetailScene('partner-detail-colleague', 'manager'),
  createDetailScene('partner-edit', 'sales', 'Edit customer'),
  createDetailScene('partner-contact-edit', 'sales', /^Nusrat Jahan/),
  createDetailScene('partner-link-brand', 'sales', 'Link brand'),
  createDetailScene('partner-transfer', 'manager', 'Change owner'),
  {
    name: 'partner-delete-refused',
    login: 'sales',
    async showScreen(phone) {
      await openPartner(phone);
      await phone.pressButton('Delete customer');
      await phone.pressButton('Delete');
      await phone.page.getByText(/cannot be deleted/).scrollIntoViewIfNeeded();
    },
  },
];
