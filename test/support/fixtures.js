import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { drawSamplePhoto } from '../../dev/samplePhoto.js';
import { storeMediaFile } from '../../functions/src/media/mediaFiles.js';
import {
  adminServices,
  callAs,
  createUser,
  readDocument,
  writeDocument,
} from './backend.js';

export const PHOTO_BYTES = Buffer.from(drawSamplePhoto());
export const SLOT_START = '2027-03-10T04:00:00.000Z';

export const ITEM_CONTENT = {
  code: 'WV-100',
  barcode: null,
  description: 'Woven fusible',
  widthCm: 112,
  colour: 'White',
  unit: 'm',
  reorderLevel: '0',
};

export async function createStaff() {
  const [manager, sales, warehouse] = await Promise.all(
    ['manager', 'sales', 'warehouse'].map(role => createUser(role)),
  );
  return { manager, sales, warehouse };
}

export async function createItem(
  { warehouse },
  { availableQty = '100', ...content } = {},
) {
  const item = { ...ITEM_CONTENT, ...content, id: randomUUID() };
  await callAs(warehouse, 'saveStockItem', { ...item, baseVersion: 0 });
  if (availableQty !== '0') {
    await callAs(warehouse, 'postMovement', {
      itemId: item.id,
      type: 'in',
      qty: availableQty,
      unit: item.unit,
      reason: 'Opening stock',
    });
  }
  return readDocument(`stockItems/${item.id}`);
}

/** Creates a directly written document of `owner`. */
export function createOwnedDocument(owner, collectionName, fields) {
  return writeDocument(`${collectionName}/${randomUUID()}`, {
    ownerId: owner.id,
    lastOperationId: randomUUID(),
    ...fields,
  });
}

export function createPartner(owner, content) {
  return createOwnedDocument(owner, 'partners', {
    type: 'customer',
    name: 'Delta Garments',
    country: 'BD',
    paymentTerms: null,
    createdBy: owner.id,
    ...content,
  });
}

/** Creates a request of `staff.sales` and advances it to `status`: draft, submitted, approved or scheduled. */
export async function createRequest(
  staff,
  { lines, status, customerId, slotStart = SLOT_START },
) {
  const requestId = randomUUID();
  const content = {
    customerId: customerId ?? (await createPartner(staff.sales)).id,
    lines,
    requestedDate: '2027-03-10',
    address: 'Plot 14, Konabari',
  };
  const steps = [
    [
      'draft',
      staff.sales,
      'saveRequest',
      { id: requestId, baseVersion: 0, ...content },
    ],
    ['submitted', staff.sales, 'submitRequest', { requestId }],
    ['approved', staff.manager, 'approveRequest', { requestId }],
    [
      'scheduled',
      staff.warehouse,
      'scheduleRequest',
      { requestId, baseVersion: 1, slotStart, vehicle: 'DM 11-4821' },
    ],
  ];
  const lastStepIndex = steps.findIndex(
    ([stepStatus]) => stepStatus === status,
  );
  for (const [, user, callableName, payload] of steps.slice(
    0,
    lastStepIndex + 1,
  )) {
    await callAs(user, callableName, payload);
  }
  return readDocument(`deliveryRequests/${requestId}`);
}

export async function createDraftChallan(
  owner,
  request,
  lines = request.lines,
) {
  const { id } = await callAs(owner, 'saveChallan', {
    id: randomUUID(),
    baseVersion: 0,
    requestId: request.id,
    lines,
    vehicle: 'DM 11-4821',
    driver: 'Jamal Uddin',
  });
  return readDocument(`challans/${id}`);
}

export async function createDispatchedChallan(owner, request, lines) {
  const { id } = await createDraftChallan(owner, request, lines);
  await callAs(owner, 'dispatchChallan', { challanId: id, baseVersion: 1 });
  return readDocument(`challans/${id}`);
}

/** Creates staff, an item with 100 m, and a request in `status` for `qty` of it. */
export async function createRequestScenario(
  status,
  { qty = '30', slotStart } = {},
) {
  const staff = await createStaff();
  const item = await createItem(staff);
  const request = await createRequest(staff, {
    status,
    slotStart,
    lines: [{ itemId: item.id, qty }],
  });
  return { ...staff, staff, item, request };
}

export function uploadPhoto(user, kind = 'proof') {
  return storeMediaFile(
    { ...adminServices, now: new Date().toISOString(), user },
    { bytes: PHOTO_BYTES, kind },
  );
}
