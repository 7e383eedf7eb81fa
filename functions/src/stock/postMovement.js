import { createPreconditionError } from '../../domain/OperationError.js';
import { postMovementSchema } from '../../domain/schemas/stock.js';
import { applyMovement } from './applyMovement.js';

export const postMovement = {
  name: 'postMovement',
  action: 'writeStock',
  schema: postMovementSchema,
  getPrefetchPaths: ({ itemId }) => [`stockItems/${itemId}`],

  async execute(context, { expectedAvailableQty, ...content }) {
    const { availableQty, unit } = await context.transaction.requireDocument(
      'stockItems',
      content.itemId,
    );
    if (
      expectedAvailableQty !== null &&
      expectedAvailableQty !== availableQty
    ) {
      throw createPreconditionError(
        'balance_changed',
        `expectedAvailableQty ${expectedAvailableQty} differs from availableQty ${availableQty}.`,
        { expectedAvailableQty, availableQty, unit },
      );
    }
    const movement = await applyMovement(context, {
      ...content,
      id: context.operationId,
    });
    return { movementId: movement.id, availableQty: movement.balanceAfter };
  },
};
