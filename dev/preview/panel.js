import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';

const form = document.querySelector('form');

function setDeviceState(changes) {
  document.querySelector('iframe').contentWindow.deviceStore.setState(changes);
}

form.addEventListener('change', ({ target }) => {
  if (target.type === 'checkbox') {
    setDeviceState({ [target.name]: target.checked });
  } else if (target.type === 'file') {
    const [file] = target.files;
    setDeviceState({ photoUri: file ? URL.createObjectURL(file) : null });
  }
});

form.addEventListener('submit', event => {
  event.preventDefault();
  setDeviceState({ scan: { text: form.elements.barcode.value } });
});

document.querySelector('pre').textContent = [
  ...Object.values(TEST_LOGINS).map(
    ({ role, email }) => `${role.padEnd(10)} ${email}`,
  ),
  `${'password'.padEnd(10)} ${TEST_PASSWORD}`,
].join('\n');
