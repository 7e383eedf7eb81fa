import { createEvent } from '../../domain/events.js';
import { createPreconditionError } from '../../domain/OperationError.js';
import { assertActionAllowed } from '../../domain/permissions.js';
import { confirmDeliverySchema } from '../../domain/schemas/challans.js';
import { attachMediaFiles } from '../media/mediaFiles.js';
import { assertStatus } from '../operations/assertions.js';
import { getDocumentResult } from '../operations/documentResult.js';
import { writeRequest } from '../requests/requestDocument.js';

export const confirmDelivery = {
  name: 'confirmDelivery',
  action: 'confirmDelivery',
  schema: confirmDeliverySchema,
  getPrefetchPaths: ({ challanId }) => [`challans/${challanId}`],

  async execute(context, { challanId, receiverName, proofPhotoUrl }) {
    const { transaction, user, now } = context;
    const challan = await transaction.requireDocument('challans', challanId);
    const request = await transaction.requireDocument(
      'deliveryRequests',
      challan.requestId,
    );
    assertActionAllowed(user, 'confirmDelivery', request);
    assertStatus(challan, ['dispatched']);
    if (request.isFullyReturned) {
      throw createPreconditionError(
        'fully_returned',
        `Every line of challanId "${challanId}" was returned.`,
      );
    }

    await attachMediaFiles(context, [proofPhotoUrl]);
    writeRequest(context, request, { status: 'delivered' }, 'delivered');
    const deliveredChallan = transaction.writeDocument('challans', challanId, {
      status: 'delivered',
      isOpen: false,
      receiverName,
      proofPhotoUrl,
      deliveredAt: now,
      events: [...challan.events, createEvent('delivered', context)],
    });
    return getDocumentResult(deliveredChallan);
  },
};
