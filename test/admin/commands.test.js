import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROJECT_ID } from '../../dev/emulatorSettings.js';
import {
  adminServices,
  createUser,
  readCollection,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import { ITEM_ROW, readDatabase, runImport } from '../support/erp.js';
import { createPartner } from '../support/fixtures.js';

setUpBackend();

const ITEMS_CSV = `code,description,widthCm,colour,unit,reorderLevel
WV-100,Woven fusible,112,White,m,50
WV-200,Woven fusible,112,White,rolls,50`;

let directory;
let filePath;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'buckram-console-'));
  filePath = join(directory, 'rows.csv');
});
afterEach(() => rm(directory, { recursive: true }));

function runConsole(...commandArguments) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['functions/admin/cli.js', ...commandArguments],
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

function runCommand(...commandArguments) {
  return runConsole(...commandArguments, '--emulator');
}

test('refuses a command without a target', async () => {
  expect(await runConsole('list-users')).toMatchObject({
    exitCode: 1,
    stderr: 'error: Name the target with --emulator or --project ID.\n',
  });
});

test('refuses --project while an emulator host variable is set', async () => {
  expect(await runConsole('list-users', '--project', PROJECT_ID)).toMatchObject(
    {
      exitCode: 1,
      stderr: expect.stringContaining('FIREBASE_AUTH_EMULATOR_HOST is set'),
    },
  );
});

test('set-role makes the first admin, with the given name', async () => {
  const { uid } = await adminServices.auth.createUser({
    email: 'anwar@buckram.example',
  });

  await runCommand(
    'set-role',
    'Anwar@buckram.example',
    'admin',
    '--name',
    'Anwar Chowdhury',
  );
  expect(await readDocument(`users/${uid}`)).toMatchObject({
    name: 'Anwar Chowdhury',
    role: 'admin',
    active: true,
  });
  expect((await adminServices.auth.getUser(uid)).customClaims).toEqual({
    role: 'admin',
  });
});

test('set-active false deactivates a user', async () => {
  const sales = await createUser('sales');

  await runCommand('set-active', sales.email, 'false');
  expect(await readDocument(`users/${sales.id}`)).toMatchObject({
    active: false,
  });
});

test('list-users shows accounts with and without a role', async () => {
  await Promise.all([
    createUser('sales', 'Tanvir Ahmed'),
    createUser(null, 'Sadia Karim'),
  ]);

  const { stdout } = await runCommand('list-users');
  expect(stdout).toMatch(/Tanvir Ahmed +sales +active/);
  expect(stdout).toMatch(/Sadia Karim +no role/);
});

test('transfer-records reports what it moved', async () => {
  const [sourceUser, targetUser] = await Promise.all([
    createUser('sales'),
    createUser('sales'),
  ]);
  await createPartner(sourceUser);

  const { stdout } = await runCommand(
    'transfer-records',
    sourceUser.email,
    targetUser.email,
  );
  expect(stdout).toMatch(/partners +1\n/);
});

test('set-min-version stores a minimum that is numerically below the latest', async () => {
  await runCommand('set-min-version', '1.9.0', '1.10.0');
  expect(await readDocument('appConfig/version')).toMatchObject({
    minVersion: '1.9.0',
    latestVersion: '1.10.0',
  });
});

test('set-min-version refuses a minimum above the latest', async () => {
  expect(await runCommand('set-min-version', '1.10.0', '1.9.0')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('1.10.0 is above latestVersion 1.9.0'),
  });
});

test('set-company keeps the values of omitted options', async () => {
  await runCommand(
    'set-company',
    '--name',
    'Tongi Interlinings',
    '--address',
    'Plot 27',
    '--time-zone',
    'Asia/Colombo',
  );

  await runCommand('set-company', '--address', 'Plot 28');
  expect(await readDocument('appConfig/company')).toMatchObject({
    name: 'Tongi Interlinings',
    address: 'Plot 28',
    timeZone: 'Asia/Colombo',
  });
});

test('create-key prints a key and stores only its hash', async () => {
  const key = (await runCommand('create-key', 'Company ERP')).stdout.trim();

  const keyHash = createHash('sha256').update(key).digest('hex');
  expect(await readDocument(`apiKeys/${keyHash}`)).toMatchObject({
    active: true,
  });
  expect(JSON.stringify(await readDatabase())).not.toContain(key);
});

test('list-keys shows a key as revoked after revoke-key', async () => {
  const { stderr } = await runCommand('create-key', 'Company ERP');
  await runCommand('revoke-key', /Created key (\w+)/.exec(stderr)[1]);

  expect((await runCommand('list-keys')).stdout).toMatch(
    /Company ERP +revoked/,
  );
});

test('import applies the valid rows and lists the refused ones', async () => {
  await writeFile(filePath, ITEMS_CSV);

  expect(await runCommand('import', 'items', filePath)).toMatchObject({
    exitCode: 1,
    stdout: `Refused rows
Row  Field  Cause
3    unit   Choose one of: m, yd, kg.

1 created, 0 updated, 0 unchanged, 1 refused.
`,
  });
  expect(await readCollection('stockItems')).toMatchObject([
    { code: 'WV-100' },
  ]);
});

test('import --dry-run writes nothing', async () => {
  await writeFile(filePath, ITEMS_CSV);

  const { stdout } = await runCommand('import', 'items', filePath, '--dry-run');
  expect(stdout).toContain('1 created');
  expect(await readDatabase()).toEqual({});
});

test('export writes a CSV file', async () => {
  await runImport('items', [ITEM_ROW]);

  await runCommand('export', 'stock', filePath);
  expect(await readFile(filePath, 'utf8')).toContain(
    'WV-100,,Woven fusible,112,White,m,50,0,0,false',
  );
});

test('export keeps an existing file without --overwrite', async () => {
  await writeFile(filePath, ITEMS_CSV);

  expect(await runCommand('export', 'stock', filePath)).toMatchObject({
    exitCode: 1,
  });
  expect(await readFile(filePath, 'utf8')).toBe(ITEMS_CSV);
});
