import { runTrustedOperation } from '../../functions/src/operations/runOperation.js';
import { setRole } from '../../functions/src/users/setRole.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';

/** Creates an account with TEST_PASSWORD, and gives it `role` unless that is null. */
export async function seedUser(adminServices, { email, name, role }) {
  const { uid } = await adminServices.auth.createUser({
    email,
    displayName: name,
    password: TEST_PASSWORD,
  });
  if (role) {
    await runTrustedOperation(
      setRole,
      { ...adminServices, now: new Date().toISOString() },
      { email, role },
    );
  }
  return { id: uid, email, name, role };
}

/** Creates the test logins, and returns them under their keys in TEST_LOGINS. */
export async function seedUsers(adminServices) {
  const entries = Object.entries(TEST_LOGINS).map(async ([key, login]) => [
    key,
    await seedUser(adminServices, login),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
