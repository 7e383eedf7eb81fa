import { getNewChallanFields } from '../../domain/challans.js';
import { assertBaseVersion } from '../../domain/contentVersion.js';
import { assertActionAllowed } from '../../domain/permissions.js';
import { REQUEST_SOURCE_STATUSES } from '../../domain/requests.js';
import { saveChallanSchema } from '../../domain/schemas/challans.js';
import { createFieldError } from '../../domain/validation.js';
import {
  assertLinesWithinLimits,
  assertStatus,
} from '../operations/assertions.js';
import { getDocumentResult } from '../operations/documentResult.js';

export const saveChallan = {
  name: 'saveChallan',
  action: 'writeChallan',
  schema: saveChallanSchema,
  getPrefetchPaths: ({ id, requestId }) => [
    `challans/${id}`,
    `deliveryRequests/${requestId}`,
  ],

  async execute(context, { id, baseVersion, requestId, ...content }) {
    const { transaction, user } = context;
    const request = await transaction.requireDocument(
      'deliveryRequests',
      requestId,
    );
    const storedChallan = await transaction.getDocument('challans', id);
    const challan =
      storedChallan ??
      transaction.writeDocument(
        'challans',
        id,
        getNewChallanFields(context, request),
      );
    assertActionAllowed(user, 'writeChallan', challan);
    assertStatus(challan, ['draft']);
    if (challan.requestId !== requestId) {
      throw createFieldError('requestId', { code: 'invalidValue' });
    }
    assertStatus(request, REQUEST_SOURCE_STATUSES.draftChallan);
    assertBaseVersion(storedChallan, baseVersion);
    assertLinesWithinLimits(
      content.lines,
      request.lines,
      'exceedsRequestedQty',
    );
    return getDocumentResult(transaction.writeContent('challans', id, content));
  },
};
