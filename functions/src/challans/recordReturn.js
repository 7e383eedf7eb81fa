import { getReturnableLines } from '../../domain/requests.js';
import { recordReturnSchema } from '../../domain/schemas/challans.js';
import {
  assertLinesWithinLimits,
  assertStatus,
} from '../operations/assertions.js';
import { getDocumentResult } from '../operations/documentResult.js';
import { writeRequest } from '../requests/requestDocument.js';
import { applyLineMovements } from '../stock/applyMovement.js';

export const recordReturn = {
  name: 'recordReturn',
  action: 'recordReturn',
  schema: recordReturnSchema,
  getPrefetchPaths: ({ challanId }) => [`challans/${challanId}`],

  async execute(context, { challanId, lines, reason }) {
    const { transaction, user, now, operationId } = context;
    const challan = await transaction.requireDocument('challans', challanId);
    assertStatus(challan, ['dispatched', 'delivered']);
    const request = await transaction.requireDocument(
      'deliveryRequests',
      challan.requestId,
    );
    assertLinesWithinLimits(
      lines,
      getReturnableLines(request),
      'exceedsReturnableQty',
    );

    await applyLineMovements(context, lines, {
      type: 'in',
      reason: `Returned: ${reason}`,
      reference: challan.number,
      refType: 'challan',
      refId: challanId,
    });
    const returns = [
      ...request.returns,
      { id: operationId, lines, reason, byUser: user.id, at: now },
    ];
    return getDocumentResult(writeRequest(context, request, { returns }));
  },
};
