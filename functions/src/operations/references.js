import { createPreconditionError } from '../../domain/OperationError.js';

/** Returns the item of each `{ itemId }` in `lines`, and refuses a missing or archived one. */
export async function requireActiveItems(transaction, lines) {
  const items = await transaction.requireDocuments(
    'stockItems',
    lines.map(line => line.itemId),
  );
  const archivedItem = items.find(item => item.isArchived);
  if (archivedItem) {
    throw createPreconditionError(
      'item_archived',
      `Item "${archivedItem.code}" is archived.`,
      {
        itemCode: archivedItem.code,
      },
    );
  }
  return items;
}

/** Checks the customer and items that a request or export refers to. */
export async function assertOrderReferences(
  transaction,
  { customerId, lines },
) {
  const partner = await transaction.requireDocument('partners', customerId);
  if (partner.type !== 'customer') {
    throw createPreconditionError(
      'partner_not_customer',
      `customerId "${customerId}" is a ${partner.type}.`,
      {
        partnerName: partner.name,
      },
    );
  }
  await requireActiveItems(transaction, lines);
}
