import { getClientSettings } from '../emulatorSettings.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';

const UNSHIPPED_PATH_PATTERN =
  /^(dev|test|bench|scripts|functions[/\\](src|admin|node_modules))[/\\]/;

/** Returns the modules, test logins and emulator settings that a release bundle must not contain. */
export function findDevelopmentContent({ code, modulePaths }) {
  const { apiKey, projectId } = getClientSettings();
  const forbiddenTexts = [
    TEST_PASSWORD,
    ...Object.values(TEST_LOGINS).map(login => login.email),
    apiKey,
    projectId,
    // The property that src/config/index.js sets in a debug bundle.
    'EMULATOR_HOST:',
  ];
  return [
    ...modulePaths.filter(modulePath =>
      UNSHIPPED_PATH_PATTERN.test(modulePath),
    ),
    ...forbiddenTexts.filter(text => code.includes(text)),
  ];
}
