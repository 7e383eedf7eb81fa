import { assertBaseVersion } from '../../domain/contentVersion.js';
import { createEvent } from '../../domain/events.js';
import { getChallanPrintFields } from '../../domain/challans.js';
import { REQUEST_SOURCE_STATUSES } from '../../domain/requests.js';
import { dispatchChallanSchema } from '../../domain/schemas/challans.js';
import {
  allocateNumber,
  getSequencePath,
} from '../operations/allocateNumber.js';
import { assertStatus } from '../operations/assertions.js';
import { getDocumentResult } from '../operations/documentResult.js';
import { writeRequest } from '../requests/requestDocument.js';
import { applyLineMovements } from '../stock/applyMovement.js';
import { deleteDraftChallans } from './deleteDraftChallans.js';

const NUMBER_PREFIX = 'CH';

export const dispatchChallan = {
  name: 'dispatchChallan',
  action: 'dispatchChallan',
  schema: dispatchChallanSchema,
  getPrefetchPaths: ({ challanId }) => [`challans/${challanId}`],

  async execute(context, { challanId, baseVersion }) {
    const { transaction, now } = context;
    const challan = await transaction.requireDocument('challans', challanId);
    assertStatus(challan, ['draft']);
    assertBaseVersion(challan, baseVersion);

    // The sequence, the items and the other drafts are read together, to wait for Firestore once.
    const [[request, customer, company]] = await Promise.all([
      transaction.getDocumentsByPath([
        `deliveryRequests/${challan.requestId}`,
        `partners/${challan.customerId}`,
        'appConfig/company',
        getSequencePath(context, NUMBER_PREFIX),
        ...challan.lines.map(line => `stockItems/${line.itemId}`),
      ]),
      deleteDraftChallans(transaction, challan.requestId, challanId),
    ]);
    assertStatus(request, REQUEST_SOURCE_STATUSES.dispatch);
    const items = await transaction.requireDocuments(
      'stockItems',
      request.lines.map(line => line.itemId),
    );

    const number = await allocateNumber(context, NUMBER_PREFIX);
    await applyLineMovements(context, challan.lines, {
      type: 'out',
      reason: `Out to ${customer.name}`,
      reference: number,
      refType: 'challan',
      refId: challanId,
    });
    writeRequest(
      context,
      request,
      {
        status: 'dispatched',
        challanId,
        dispatchedLines: challan.lines,
        vehicle: challan.vehicle,
      },
      'dispatched',
    );
    const dispatchedChallan = transaction.writeDocument('challans', challanId, {
      ...getChallanPrintFields({ challan, request, customer, company, items }),
      number,
      status: 'dispatched',
      dispatchedAt: now,
      events: [...challan.events, createEvent('dispatched', context)],
    });
    return getDocumentResult(dispatchedChallan);
  },
};
