import { createCondition } from '../../domain/conditions.js';

/** Deletes the draft challans of `requestId`, except `excludedChallanId`. */
export async function deleteDraftChallans(
  transaction,
  requestId,
  excludedChallanId,
) {
  const draftChallans = await transaction.queryDocuments('challans', [
    createCondition('requestId', '==', requestId),
    createCondition('status', '==', 'draft'),
    createCondition('isDeleted', '==', false),
  ]);
  for (const { id } of draftChallans.filter(
    challan => challan.id !== excludedChallanId,
  )) {
    transaction.writeDocument('challans', id, {
      isDeleted: true,
      isOpen: false,
    });
  }
}
