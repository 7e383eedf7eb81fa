import { assertBaseVersion } from '../../domain/contentVersion.js';
import { REQUEST_SOURCE_STATUSES } from '../../domain/requests.js';
import {
  scheduleRequestSchema,
  unscheduleRequestSchema,
} from '../../domain/schemas/requests.js';
import { formatInstantInZone } from '../../domain/time.js';
import { createFieldError } from '../../domain/validation.js';
import { assertStatus } from '../operations/assertions.js';
import { getDocumentResult } from '../operations/documentResult.js';
import { getRequestPaths, writeRequest } from './requestDocument.js';

async function writeSlot(
  transaction,
  { requestId, baseVersion, slotStart, vehicle },
  sourceStatuses,
) {
  const request = await transaction.requireDocument(
    'deliveryRequests',
    requestId,
  );
  assertStatus(request, sourceStatuses);
  assertBaseVersion(request, baseVersion);
  return transaction.writeContent('deliveryRequests', requestId, {
    slotStart,
    vehicle,
  });
}

export const scheduleRequest = {
  name: 'scheduleRequest',
  action: 'scheduleRequest',
  schema: scheduleRequestSchema,
  getPrefetchPaths: getRequestPaths,

  async execute(context, payload) {
    if (
      formatInstantInZone(payload.slotStart, context.timeZone, 'mm:ss.SSS') !==
      '00:00.000'
    ) {
      throw createFieldError('slotStart', { code: 'slotNotOnHour' });
    }
    const request = await writeSlot(
      context.transaction,
      payload,
      REQUEST_SOURCE_STATUSES.schedule,
    );
    return getDocumentResult(
      writeRequest(context, request, { status: 'scheduled' }, 'scheduled'),
    );
  },
};

export const unscheduleRequest = {
  name: 'unscheduleRequest',
  action: 'scheduleRequest',
  schema: unscheduleRequestSchema,
  getPrefetchPaths: getRequestPaths,

  async execute(context, payload) {
    const request = await writeSlot(
      context.transaction,
      { ...payload, slotStart: null, vehicle: null },
      REQUEST_SOURCE_STATUSES.unschedule,
    );
    return getDocumentResult(
      writeRequest(context, request, { status: 'approved' }, 'unscheduled'),
    );
  },
};
