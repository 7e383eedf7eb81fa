import { Argument } from 'commander';
import { ROLES } from '../../domain/permissions.js';
import { runTrustedOperation } from '../../src/operations/runOperation.js';
import { fetchDocuments } from '../../src/platform/queries.js';
import { setActive } from '../../src/users/setActive.js';
import { setRole } from '../../src/users/setRole.js';
import { transferRecords } from '../../src/users/transferRecords.js';
import { printTable } from '../printTable.js';
import { createTargetAction } from '../target.js';

async function runSetRole(context, email, role, { name }) {
  const { userId, documents } = await runTrustedOperation(setRole, context, {
    email,
    role,
    name,
  });
  const user = documents[`users/${userId}`];
  console.log(`${user.email} now has the role ${user.role}.`);
  if (user.name === user.email) {
    console.log('The app shows this email as the name. Set one with --name.');
  }
  if (!user.active) {
    console.log('The user stays deactivated. Activate them with set-active.');
  }
}

async function runSetActive(context, user, activeText) {
  const active = activeText === 'true';
  await runTrustedOperation(setActive, context, { user, active });
  console.log(`${user} is now ${active ? 'active' : 'deactivated'}.`);
}

async function fetchAccounts(auth) {
  const accounts = [];
  let pageToken;
  do {
    const page = await auth.listUsers(undefined, pageToken);
    accounts.push(...page.users);
    pageToken = page.pageToken;
  } while (pageToken);
  return accounts;
}

async function runListUsers({ database, auth }) {
  const [users, accounts] = await Promise.all([
    fetchDocuments(database, 'users'),
    fetchAccounts(auth),
  ]);
  const userIds = new Set(users.map(user => user.id));
  const rows = [
    ...users.map(({ email, name, role, active, id }) => [
      email,
      name,
      role,
      active ? 'active' : 'deactivated',
      id,
    ]),
    ...accounts
      .filter(account => !userIds.has(account.uid))
      .map(({ email = '', displayName = '', uid }) => [
        email,
        displayName,
        '',
        'no role',
        uid,
      ]),
  ];
  printTable(
    ['Email', 'Name', 'Role', 'Status', 'Id'],
    rows.sort(([leftEmail], [rightEmail]) =>
      leftEmail.localeCompare(rightEmail),
    ),
  );
}

async function runTransferRecords(context, sourceUser, targetUser) {
  const counts = await transferRecords(context, { sourceUser, targetUser });
  printTable(
    ['Collection', 'Transferred'],
    Object.entries(counts).map(([collection, count]) => [
      collection,
      String(count),
    ]),
  );
}

export function addUserCommands(program) {
  program
    .command('set-role')
    .description('give an Authentication account its role')
    .argument('<email>', "the account's email")
    .addArgument(new Argument('<role>', 'the new role').choices(ROLES))
    .option('--name <name>', 'the name that colleagues see in the app')
    .action(createTargetAction(runSetRole));

  program
    .command('set-active')
    .description('deactivate a user and end their sessions, or activate them')
    .argument('<user>', 'an email or user id')
    .addArgument(
      new Argument('<active>', 'the new state').choices(['true', 'false']),
    )
    .action(createTargetAction(runSetActive));

  program
    .command('list-users')
    .description('list every account with its role and status')
    .action(createTargetAction(runListUsers));

  program
    .command('transfer-records')
    .description("give a user's partners and open work to a colleague")
    .argument('<from>', "the current owner's email or user id")
    .argument('<to>', "the new owner's email or user id")
    .action(createTargetAction(runTransferRecords));
}
