import { createSetRequest } from '../../src/services/api/operations.js';
import { ITEM_CONTENT } from '../support/fixtures.js';

// An entry is what a user typed into one form. Its id travels in a text field of the payload, so
// the simulation follows it to the database without relying on operation ids.

export const RESERVED_ITEM_CODE = 'RESERVED';
const SUMMARY = { title: 'Simulated entry', description: 'Simulated' };

export function getEntryId({ reference, colour, paymentTerms }) {
  return reference ?? colour ?? paymentTerms;
}

function chooseIdentity({ entryId, random }, documents, creationRate) {
  const document = random.drawBoolean(creationRate)
    ? undefined
    : random.chooseElement(documents);
  return {
    id: document?.id ?? entryId,
    baseVersion: document?.contentVersion ?? 0,
  };
}

export function createMovementRequest(operationId, body) {
  return {
    id: operationId,
    method: 'call',
    path: 'postMovement',
    body,
    documentPath: `stockMovements/${operationId}`,
    referencedPaths: [`stockItems/${body.itemId}`],
    lockKey: `postMovement:${body.itemId}`,
    summary: SUMMARY,
    isQueueable: body.type !== 'out',
  };
}

function createMovementEntry({ entryId, random, items }) {
  const type = random.chooseElement(['in', 'in', 'out', 'out', 'adjust']);
  const qty = random.chooseElement(['0.100', '12.500', '40.000', '75.250']);
  return createMovementRequest(entryId, {
    itemId: random.chooseElement(items).id,
    type,
    qty: type === 'adjust' ? `-${qty}` : qty,
    unit: 'm',
    reason: 'Simulated',
    reference: entryId,
  });
}

function createItemEntry(context) {
  const { entryId, random, items } = context;
  const { id, baseVersion } = chooseIdentity(context, items, 0.1);
  const content = {
    ...ITEM_CONTENT,
    reorderLevel: '0.000',
    code: random.drawBoolean(0.15) ? RESERVED_ITEM_CODE : id,
    colour: entryId,
  };
  return {
    method: 'call',
    path: 'saveStockItem',
    body: { id, baseVersion, ...content },
    documentPath: `stockItems/${id}`,
    localChanges: content,
    summary: SUMMARY,
    isQueueable: true,
  };
}

function createPartnerEntry(context) {
  const { entryId, random, user, partners } = context;
  return createSetRequest({
    collectionName: 'partners',
    user,
    values: {
      ...chooseIdentity(context, partners, 0.1),
      type: 'customer',
      name: 'Delta Garments',
      country: random.drawBoolean(0.1) ? 'invalid' : 'BD',
      paymentTerms: entryId,
    },
    creationFields: { createdBy: user.id },
    summary: SUMMARY,
  });
}

/** Returns the operation request of a random entry. Some of them are ones that the server refuses. */
export function createRandomEntry(context) {
  const createEntry = context.random.chooseElement([
    createMovementEntry,
    createMovementEntry,
    createItemEntry,
    createPartnerEntry,
  ]);
  return createEntry(context);
}
