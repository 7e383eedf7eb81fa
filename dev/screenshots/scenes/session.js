import { TEST_LOGINS } from '../../testLogins.js';

export default [
  {
    name: 'session-sign-in',
    login: null,
    showScreen: phone => phone.waitForText('Log in'),
  },
  {
    name: 'session-wrong-password',
    login: null,
    async showScreen(phone) {
      await phone.signIn(TEST_LOGINS.manager, 'incorrect');
      await phone.waitForText('Wrong email or password.');
    },
  },
  {
    name: 'session-more',
    login: 'manager',
    showScreen: phone => phone.selectTab('More'),
  },
];
