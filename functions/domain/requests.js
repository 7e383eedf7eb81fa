import { getCreationFields } from './events.js';
import { subtractLines } from './lines.js';
import { convertToAsciiDigits, normalizeText } from './text.js';

export const REQUEST_STATUSES = [
  'draft',
  'submitted',
  'approved',
  'scheduled',
  'dispatched',
  'delivered',
  'rejected',
  'cancelled',
];

const UNDISPATCHED_STATUSES = ['draft', 'submitted', 'approved', 'scheduled'];

// The statuses from which each transition is possible.
export const REQUEST_SOURCE_STATUSES = {
  edit: ['draft'],
  submit: ['draft'],
  review: ['submitted'],
  cancel: ['draft', 'submitted', 'approved'],
  schedule: ['approved', 'scheduled'],
  unschedule: ['scheduled'],
  draftChallan: ['approved', 'scheduled'],
  dispatch: ['scheduled'],
  recordReturn: ['dispatched', 'delivered'],
};

export function isRequestTransitionAllowed(request, transition) {
  return REQUEST_SOURCE_STATUSES[transition].includes(request.status);
}

export function isRequestUndispatched(request) {
  return UNDISPATCHED_STATUSES.includes(request.status);
}

export function getNewRequestFields(context) {
  return {
    ...getCreationFields(context),
    number: null,
    status: 'draft',
    submittedAt: null,
    approvedBy: null,
    rejectReason: null,
    slotStart: null,
    vehicle: null,
    challanId: null,
    dispatchedLines: [],
    returns: [],
    isFullyReturned: false,
    parentRequestId: null,
    backorderRequestId: null,
  };
}

/** Returns what a short dispatch left undelivered. */
export function getBalanceLines(request) {
  return request.challanId
    ? subtractLines(request.lines, request.dispatchedLines)
    : [];
}

export function getReturnableLines(request) {
  return subtractLines(
    request.dispatchedLines,
    request.returns.flatMap(({ lines }) => lines),
  );
}

/** Returns the stored fields that exist so that queries can select on them. */
export function getDerivedRequestFields(request) {
  const isUndispatched = isRequestUndispatched(request);
  const isFullyReturned =
    request.returns.length > 0 && getReturnableLines(request).length === 0;
  const isInTransit = request.status === 'dispatched' && !isFullyReturned;
  const hasBalanceDue =
    !request.backorderRequestId && getBalanceLines(request).length > 0;
  return {
    isFullyReturned,
    hasBalanceDue,
    isOpen: isUndispatched || isInTransit || hasBalanceDue,
    openItemIds: isUndispatched ? request.lines.map(line => line.itemId) : [],
  };
}

function getVehicleKey(vehicle) {
  return convertToAsciiDigits(normalizeText(vehicle)).replace(/[\s.-]/g, '');
}

/** Returns another of `requests` that has the same slot and vehicle. */
export function findVehicleConflict({ id, slotStart, vehicle }, requests) {
  return requests.find(
    request =>
      request.slotStart === slotStart &&
      request.id !== id &&
      getVehicleKey(request.vehicle) === getVehicleKey(vehicle),
  );
}
