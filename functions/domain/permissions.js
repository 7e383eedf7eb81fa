import { createPermissionError } from './OperationError.js';

export const ROLES = ['manager', 'sales', 'warehouse', 'admin'];

// The owner and author of what the ERP link writes. No account has this id.
export const ERP_USER_ID = 'erp';

const ANY = 'any';
const OWN = 'own';

// The scope of each action by role. A missing role is denied; an admin has a manager's scopes.
const ACTION_SCOPES = {
  readMarket: { sales: ANY, manager: ANY },
  readVisit: { sales: OWN, manager: ANY },
  // Partners, contacts, market entities, price observations and visit plans.
  writeSalesRecord: { sales: OWN, manager: OWN },
  transferPartner: { manager: ANY },
  writeStock: { warehouse: ANY, manager: ANY },
  writeRequest: { sales: OWN },
  cancelRequest: { sales: OWN, manager: ANY },
  reviewRequest: { manager: ANY },
  scheduleRequest: { warehouse: ANY, manager: ANY },
  writeChallan: { warehouse: OWN, manager: OWN },
  dispatchChallan: { warehouse: ANY, manager: ANY },
  // The owned document is the delivery request, not the challan.
  confirmDelivery: { sales: OWN, warehouse: ANY, manager: ANY },
  recordReturn: { warehouse: ANY, manager: ANY },
  writeExport: { sales: OWN, manager: OWN },
  archiveExport: { sales: OWN, manager: ANY },
  shipExport: { warehouse: ANY, manager: ANY },
  writeQcRecord: { warehouse: OWN },
  reviewQc: { manager: ANY },
  readErpStatus: { manager: ANY },
  administerSystem: { admin: ANY },
};

export function isManagerRole(role) {
  return role === 'manager' || role === 'admin';
}

function getActionScope(role, action) {
  const scopes = ACTION_SCOPES[action] ?? {};
  return role === 'admin' ? (scopes.admin ?? scopes.manager) : scopes[role];
}

/** Without `document`, tells whether `user` may perform `action` on a new or own document. */
export function isActionAllowed(user, action, document) {
  const scope = getActionScope(user.role, action);
  return (
    scope === ANY ||
    (scope === OWN && (!document || document.ownerId === user.id))
  );
}

export function assertActionAllowed(user, action, document) {
  if (!isActionAllowed(user, action)) {
    throw createPermissionError(
      'role_not_allowed',
      `Role "${user.role}" may not perform action "${action}".`,
    );
  }
  if (!isActionAllowed(user, action, document)) {
    throw createPermissionError(
      'not_owner',
      `User "${user.id}" is not the ownerId of document "${document.id}".`,
    );
  }
}
