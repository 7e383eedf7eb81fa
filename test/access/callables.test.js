import * as operations from '../../functions/src/callableOperations.js';
import {
  callAs,
  callOverHttp,
  createUser,
  fetchFunction,
  fetchIdToken,
  setUpBackend,
  writeDocument,
} from '../support/backend.js';

setUpBackend({ isShared: true });

const ALLOWED_CALLERS_BY_CALLABLE = {
  saveStockItem: ['warehouse', 'manager', 'admin'],
  postMovement: ['warehouse', 'manager', 'admin'],
  saveRequest: ['sales'],
  submitRequest: ['sales'],
  createBackorderRequest: ['sales'],
  cancelRequest: ['sales', 'manager', 'admin'],
  approveRequest: ['manager', 'admin'],
  rejectRequest: ['manager', 'admin'],
  scheduleRequest: ['warehouse', 'manager', 'admin'],
  unscheduleRequest: ['warehouse', 'manager', 'admin'],
  saveChallan: ['warehouse', 'manager', 'admin'],
  dispatchChallan: ['warehouse', 'manager', 'admin'],
  confirmDelivery: ['sales', 'warehouse', 'manager', 'admin'],
  recordReturn: ['warehouse', 'manager', 'admin'],
  saveExport: ['sales', 'manager', 'admin'],
  submitExport: ['sales', 'manager', 'admin'],
  archiveExport: ['sales', 'manager', 'admin'],
  shipExport: ['warehouse', 'manager', 'admin'],
  createQcRecord: ['warehouse'],
  attachQcPhotos: ['warehouse'],
  approveQc: ['manager', 'admin'],
  rejectQc: ['manager', 'admin'],
  checkInVisit: ['sales', 'manager', 'admin'],
  replanVisit: ['sales', 'manager', 'admin'],
  deletePartner: ['sales', 'manager', 'admin'],
  transferPartner: ['manager', 'admin'],
  setRole: ['admin'],
  setMinVersion: ['admin'],
};

const callers = {};

beforeAll(async () => {
  for (const role of ['sales', 'warehouse', 'manager', 'admin']) {
    callers[role] = await createUser(role);
    callers[`deactivated ${role}`] = await createUser(role);
    await writeDocument(`users/${callers[`deactivated ${role}`].id}`, {
      active: false,
    });
  }
  callers['logged out'] = null;
  callers['no role'] = await createUser(null);
  callers['demoted admin'] = await createUser('admin');
  await writeDocument(`users/${callers['demoted admin'].id}`, {
    role: 'sales',
  });
});

async function groupCallersByOutcome(getOutcome) {
  const callerNamesByOutcome = {};
  for (const [callerName, caller] of Object.entries(callers)) {
    const outcome = await getOutcome(caller);
    callerNamesByOutcome[outcome] = [
      ...(callerNamesByOutcome[outcome] ?? []),
      callerName,
    ];
  }
  return callerNamesByOutcome;
}

test('has a row for every callable', () => {
  expect(Object.keys(ALLOWED_CALLERS_BY_CALLABLE).sort()).toEqual(
    Object.keys(operations).sort(),
  );
});

// Authorization precedes validation, so an empty payload is invalid-argument only for an admitted caller.
test.each(Object.entries(ALLOWED_CALLERS_BY_CALLABLE))(
  '%s admits only %j',
  async (callableName, allowedCallerNames) => {
    const callerNamesByCode = await groupCallersByOutcome(caller =>
      callAs(caller, callableName, {}).catch(error => error.code),
    );

    expect(callerNamesByCode).toEqual({
      'invalid-argument': allowedCallerNames,
      unauthenticated: ['logged out'],
      'permission-denied': expect.any(Array),
    });
  },
);

async function fetchStatus(caller, path) {
  const response = await fetchFunction(path, {
    bearerToken: caller && (await fetchIdToken(caller)),
  });
  return response.status;
}

test('handleMediaRequest admits only active staff', async () => {
  expect(
    await groupCallersByOutcome(caller =>
      fetchStatus(caller, 'handleMediaRequest/missing-photo'),
    ),
  ).toEqual({
    404: ['sales', 'warehouse', 'manager', 'admin'],
    401: ['logged out'],
    403: [
      'deactivated sales',
      'deactivated warehouse',
      'deactivated manager',
      'deactivated admin',
      'no role',
      'demoted admin',
    ],
  });
});

test('handleErpRequest admits no ID token', async () => {
  const callerNamesByStatus = await groupCallersByOutcome(caller =>
    fetchStatus(caller, 'handleErpRequest/v1/changes/partners'),
  );

  expect(Object.keys(callerNamesByStatus)).toEqual(['401']);
});

test('answers a callable without a token with HTTP 401', async () => {
  expect(await callOverHttp(null, 'postMovement', {})).toMatchObject({
    status: 401,
  });
});

test('refuses a payload above 64 KB with HTTP 400', async () => {
  const response = await callOverHttp(callers.warehouse, 'postMovement', {
    reason: 'x'.repeat(70_000),
  });

  expect(response).toMatchObject({
    status: 400,
    body: { error: { details: { reason: 'payload_too_large' } } },
  });
});
