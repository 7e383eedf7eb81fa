import { Buffer } from 'node:buffer';
import {
  callAs,
  createUser,
  expectRefusal,
  fetchFunction,
  fetchIdToken,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import {
  createChecks,
  createExportScenario,
  readExport,
  recordQc,
  saveExport,
} from '../support/exportFixtures.js';
import { PHOTO_BYTES, uploadPhoto } from '../support/fixtures.js';

setUpBackend();

function uploadPhotos(user, photoCount) {
  return Promise.all(
    Array.from({ length: photoCount }, () => uploadPhoto(user, 'qc')),
  );
}

describe('createQcRecord', () => {
  test('derives a fail from one failed check, whatever result is sent', async () => {
    const { warehouse, exportOrder } = await createExportScenario('qc_pending');

    const id = await recordQc(warehouse, exportOrder, 'fail', {
      result: 'pass',
    });

    expect((await readDocument(`qcRecords/${id}`)).result).toBe('fail');
  });

  test.each([
    ['fail', 'qc_pending', 'qc_failed'],
    ['fail', 'qc_passed', 'qc_failed'],
    ['pass', 'qc_failed', 'qc_pending'],
    ['pass', 'qc_passed', 'qc_pending'],
  ])(
    'a %s moves an export from %s to %s',
    async (result, stage, expectedStatus) => {
      const { warehouse, exportOrder } = await createExportScenario(stage);

      await recordQc(warehouse, exportOrder, result);

      expect((await readExport(exportOrder)).status).toBe(expectedStatus);
    },
  );

  test.each(['sales', 'manager'])('refuses a %s user', async role => {
    const { staff, exportOrder } = await createExportScenario('qc_pending');

    await expectRefusal(recordQc(staff[role], exportOrder, 'pass'), {
      reason: 'role_not_allowed',
    });
  });

  test.each(['draft', 'shipped'])('refuses a %s export', async stage => {
    const { warehouse, exportOrder } = await createExportScenario(stage);

    await expectRefusal(recordQc(warehouse, exportOrder, 'pass'), {
      reason: 'invalid_status',
    });
  });

  const [shadeCheck, ...otherChecks] = createChecks('pass');
  test.each([
    ['missing', otherChecks],
    ['unanswered', [{ ...shadeCheck, pass: null }, ...otherChecks]],
    ['repeated', [otherChecks[0], ...otherChecks]],
  ])('refuses checks of which one is %s', async (_, checks) => {
    const { warehouse, exportOrder } = await createExportScenario('qc_pending');

    await expectRefusal(recordQc(warehouse, exportOrder, 'pass', { checks }), {
      issue: { code: 'checksIncomplete' },
    });
  });

  test('refuses inspectedLines that differ from the current lines', async () => {
    const { warehouse, item, exportOrder } =
      await createExportScenario('qc_pending');
    const inspectedLines = [{ itemId: item.id, qty: '29' }];

    await expectRefusal(
      recordQc(warehouse, exportOrder, 'pass', { inspectedLines }),
      { reason: 'export_lines_changed' },
    );
  });

  test('refuses to overwrite a record', async () => {
    const { warehouse, exportOrder, qcRecordId } =
      await createExportScenario('qc_failed');

    await expectRefusal(
      recordQc(warehouse, exportOrder, 'pass', { id: qcRecordId }),
      { reason: 'qc_record_exists' },
    );
  });
});

describe('approveQc and rejectQc', () => {
  test.each([
    ['approveQc', 'awaiting_review', 'qc_passed'],
    ['approveQc', 'qc_failed', 'qc_failed'],
    ['rejectQc', 'awaiting_review', 'qc_failed'],
    ['rejectQc', 'qc_failed', 'qc_failed'],
  ])('%s in stage %s gives %s', async (callableName, stage, expectedStatus) => {
    const { manager, exportOrder, qcRecordId } =
      await createExportScenario(stage);

    await callAs(manager, callableName, {
      qcRecordId,
      reason: 'Test more rolls',
    });

    expect((await readExport(exportOrder)).status).toBe(expectedStatus);
  });

  test.each(['sales', 'warehouse'])(
    'refuses approval by a %s user',
    async role => {
      const { staff, qcRecordId } =
        await createExportScenario('awaiting_review');

      await expectRefusal(callAs(staff[role], 'approveQc', { qcRecordId }), {
        reason: 'role_not_allowed',
      });
    },
  );

  test('refuses a rejection with a blank reason', async () => {
    const { manager, qcRecordId } =
      await createExportScenario('awaiting_review');

    await expectRefusal(
      callAs(manager, 'rejectQc', { qcRecordId, reason: ' ' }),
      { field: 'reason' },
    );
  });

  test('refuses to approve a rejected record', async () => {
    const { manager, qcRecordId } =
      await createExportScenario('awaiting_review');
    await callAs(manager, 'rejectQc', { qcRecordId, reason: 'Photos missing' });

    await expectRefusal(callAs(manager, 'approveQc', { qcRecordId }), {
      reason: 'qc_already_reviewed',
    });
  });

  test('refuses to approve a pass that precedes a fail', async () => {
    const { staff, exportOrder, qcRecordId } =
      await createExportScenario('awaiting_review');
    await recordQc(staff.warehouse, exportOrder, 'fail');

    await expectRefusal(callAs(staff.manager, 'approveQc', { qcRecordId }), {
      reason: 'qc_record_superseded',
    });
  });

  test('refuses to approve a pass for lines that have changed', async () => {
    const { staff, item, exportOrder, qcRecordId } =
      await createExportScenario('awaiting_review');
    await saveExport(staff.sales, exportOrder, {
      lines: [{ itemId: item.id, qty: '40' }],
    });

    await expectRefusal(callAs(staff.manager, 'approveQc', { qcRecordId }), {
      reason: 'qc_record_superseded',
    });
  });
});

describe('QC photos', () => {
  const PHOTO_LIMIT_REFUSAL = {
    field: 'photoUrls',
    issue: { code: 'tooManyPhotos', maxCount: 6 },
  };

  async function attachPhotos(user, qcRecordId, photoCount) {
    const photoUrls = await uploadPhotos(user, photoCount);
    return callAs(user, 'attachQcPhotos', { qcRecordId, photoUrls });
  }

  test('accumulates attached photos up to six', async () => {
    const { warehouse, qcRecordId } = await createExportScenario('qc_failed');

    await attachPhotos(warehouse, qcRecordId, 5);
    await attachPhotos(warehouse, qcRecordId, 1);

    expect(
      (await readDocument(`qcRecords/${qcRecordId}`)).photoUrls,
    ).toHaveLength(6);
  });

  test('refuses to attach a seventh photo', async () => {
    const { warehouse, qcRecordId } = await createExportScenario('qc_failed');
    await attachPhotos(warehouse, qcRecordId, 6);

    await expectRefusal(
      attachPhotos(warehouse, qcRecordId, 1),
      PHOTO_LIMIT_REFUSAL,
    );
  });

  test('refuses a new record with seven photos', async () => {
    const { warehouse, exportOrder } = await createExportScenario('qc_pending');
    const photoUrls = await uploadPhotos(warehouse, 7);

    await expectRefusal(
      recordQc(warehouse, exportOrder, 'pass', { photoUrls }),
      PHOTO_LIMIT_REFUSAL,
    );
  });

  test('stores a repeated photo URL once', async () => {
    const { warehouse, exportOrder } = await createExportScenario('qc_pending');
    const url = await uploadPhoto(warehouse, 'qc');

    const id = await recordQc(warehouse, exportOrder, 'pass', {
      photoUrls: [url, url],
    });

    expect((await readDocument(`qcRecords/${id}`)).photoUrls).toEqual([url]);
  });

  test('refuses a photo that another user uploaded', async () => {
    const { staff, exportOrder } = await createExportScenario('qc_pending');
    const photoUrls = await uploadPhotos(staff.manager, 1);

    await expectRefusal(
      recordQc(staff.warehouse, exportOrder, 'pass', { photoUrls }),
      { reason: 'photo_not_found' },
    );
  });

  test('refuses to attach a photo to the record of another inspector', async () => {
    const { qcRecordId } = await createExportScenario('qc_failed');
    const colleague = await createUser('warehouse');

    await expectRefusal(attachPhotos(colleague, qcRecordId, 1), {
      reason: 'not_owner',
    });
  });

  test('refuses to attach a photo to a reviewed record', async () => {
    const { warehouse, qcRecordId } = await createExportScenario('qc_passed');

    await expectRefusal(attachPhotos(warehouse, qcRecordId, 1), {
      reason: 'qc_already_reviewed',
    });
  });

  test.each([
    [
      'a photo of 5,000,000 bytes',
      'photo_too_large',
      Buffer.concat([PHOTO_BYTES], 5_000_000),
    ],
    [
      'a PDF declared as image/jpeg',
      'photo_not_image',
      Buffer.from('%PDF-1.7'),
    ],
  ])('refuses to upload %s with %s', async (_, expectedReason, body) => {
    const response = await fetchFunction('handleMediaRequest?kind=qc', {
      method: 'POST',
      bearerToken: await fetchIdToken(await createUser('warehouse')),
      headers: { 'Content-Type': 'image/jpeg' },
      body,
    });

    expect(response.status).toBe(400);
    expect((await response.json()).error.details.reason).toBe(expectedReason);
  });
});
