import { assertActionAllowed } from '../../domain/permissions.js';
import { REQUEST_SOURCE_STATUSES } from '../../domain/requests.js';
import {
  rejectRequestSchema,
  requestIdSchema,
} from '../../domain/schemas/requests.js';
import { deleteDraftChallans } from '../challans/deleteDraftChallans.js';
import { assertStatus } from '../operations/assertions.js';
import { getDocumentResult } from '../operations/documentResult.js';
import { getRequestPaths, writeRequest } from './requestDocument.js';

async function reviewRequest(context, requestId, changes) {
  const request = await context.transaction.requireDocument(
    'deliveryRequests',
    requestId,
  );
  assertStatus(request, REQUEST_SOURCE_STATUSES.review);
  return getDocumentResult(
    writeRequest(context, request, changes, changes.status),
  );
}

export const approveRequest = {
  name: 'approveRequest',
  action: 'reviewRequest',
  schema: requestIdSchema,
  getPrefetchPaths: getRequestPaths,

  execute(context, { requestId }) {
    return reviewRequest(context, requestId, {
      status: 'approved',
      approvedBy: context.user.id,
    });
  },
};

export const rejectRequest = {
  name: 'rejectRequest',
  action: 'reviewRequest',
  schema: rejectRequestSchema,
  getPrefetchPaths: getRequestPaths,

  execute(context, { requestId, reason }) {
    return reviewRequest(context, requestId, {
      status: 'rejected',
      rejectReason: reason,
    });
  },
};

export const cancelRequest = {
  name: 'cancelRequest',
  action: 'cancelRequest',
  schema: requestIdSchema,
  getPrefetchPaths: getRequestPaths,

  async execute(context, { requestId }) {
    const request = await context.transaction.requireDocument(
      'deliveryRequests',
      requestId,
    );
    assertActionAllowed(context.user, 'cancelRequest', request);
    assertStatus(request, REQUEST_SOURCE_STATUSES.cancel);
    await deleteDraftChallans(context.transaction, requestId);
    return getDocumentResult(
      writeRequest(context, request, { status: 'cancelled' }, 'cancelled'),
    );
  },
};
