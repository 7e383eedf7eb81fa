export default ['manager', 'sales', 'warehouse'].map(login => ({
  name: `dashboard-${login}`,
  login,
  showScreen: phone => phone.waitForText('Needs attention'),
}));
