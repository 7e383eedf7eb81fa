import { assertBaseVersion } from '../../domain/contentVersion.js';
import { createPreconditionError } from '../../domain/OperationError.js';
import { assertActionAllowed } from '../../domain/permissions.js';
import {
  getBalanceLines,
  getNewRequestFields,
  REQUEST_SOURCE_STATUSES,
} from '../../domain/requests.js';
import {
  requestIdSchema,
  saveRequestSchema,
} from '../../domain/schemas/requests.js';
import { getDateInZone } from '../../domain/time.js';
import { allocateNumber } from '../operations/allocateNumber.js';
import { assertStatus } from '../operations/assertions.js';
import { getDocumentResult } from '../operations/documentResult.js';
import { assertOrderReferences } from '../operations/references.js';
import { getRequestPaths, writeRequest } from './requestDocument.js';

export const saveRequest = {
  name: 'saveRequest',
  action: 'writeRequest',
  schema: saveRequestSchema,
  getPrefetchPaths: ({ id, customerId }) => [
    `deliveryRequests/${id}`,
    `partners/${customerId}`,
  ],

  async execute(context, { id, baseVersion, ...content }) {
    const { transaction, user } = context;
    const storedRequest = await transaction.getDocument('deliveryRequests', id);
    if (storedRequest) {
      assertActionAllowed(user, 'writeRequest', storedRequest);
      assertStatus(storedRequest, REQUEST_SOURCE_STATUSES.edit);
    } else {
      transaction.writeDocument(
        'deliveryRequests',
        id,
        getNewRequestFields(context),
      );
    }
    assertBaseVersion(storedRequest, baseVersion);
    await assertOrderReferences(transaction, content);
    const request = transaction.writeContent('deliveryRequests', id, content);
    return getDocumentResult(writeRequest(context, request, {}));
  },
};

export const submitRequest = {
  name: 'submitRequest',
  action: 'writeRequest',
  schema: requestIdSchema,
  getPrefetchPaths: getRequestPaths,

  async execute(context, { requestId }) {
    const request = await context.transaction.requireDocument(
      'deliveryRequests',
      requestId,
    );
    assertActionAllowed(context.user, 'writeRequest', request);
    assertStatus(request, REQUEST_SOURCE_STATUSES.submit);
    await assertOrderReferences(context.transaction, request);
    const changes = {
      status: 'submitted',
      number: await allocateNumber(context, 'DR'),
      submittedAt: context.now,
    };
    return getDocumentResult(
      writeRequest(context, request, changes, 'submitted'),
    );
  },
};

export const createBackorderRequest = {
  name: 'createBackorderRequest',
  action: 'writeRequest',
  schema: requestIdSchema,
  getPrefetchPaths: getRequestPaths,

  async execute(context, { requestId }) {
    const { transaction, user, operationId: backorderRequestId } = context;
    const request = await transaction.requireDocument(
      'deliveryRequests',
      requestId,
    );
    assertActionAllowed(user, 'writeRequest', request);
    if (request.backorderRequestId) {
      return getDocumentResult(
        await transaction.requireDocument(
          'deliveryRequests',
          request.backorderRequestId,
        ),
      );
    }
    if (!request.hasBalanceDue) {
      throw createPreconditionError(
        'no_balance_due',
        `requestId "${requestId}" has no undispatched balance.`,
      );
    }

    const { customerId, requestedDate, address, customerReference } = request;
    const today = getDateInZone(context.now, context.timeZone);
    const content = {
      customerId,
      requestedDate: requestedDate > today ? requestedDate : today,
      address,
      customerReference,
      lines: getBalanceLines(request),
    };
    await assertOrderReferences(transaction, content);
    writeRequest(context, request, { backorderRequestId }, 'backordered');
    transaction.writeDocument(
      'deliveryRequests',
      backorderRequestId,
      getNewRequestFields(context),
    );
    const backorderRequest = transaction.writeContent(
      'deliveryRequests',
      backorderRequestId,
      content,
    );
    return getDocumentResult(
      writeRequest(context, backorderRequest, { parentRequestId: requestId }),
    );
  },
};
