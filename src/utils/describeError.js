import { formatDecimal } from '#domain/numberFormat.js';
import { i18n } from '../i18n/index.js';

export function describeIssue({ code, ...parameters }) {
  return i18n.t(`validation.${code}`, { replace: parameters });
}

/** Returns the user's text for an OperationError, or for the stored `{ code, details }` of one. */
export function describeError(error) {
  const { reason, issue, status, ...details } = error.details ?? {};
  if (issue) {
    return describeIssue(issue);
  }
  const parameters = Object.entries(details).map(([name, value]) => [
    name,
    name.endsWith('Qty') ? formatDecimal(value) : value,
  ]);
  return i18n.t([`errors.${reason}`, 'errors.internal_error'], {
    replace: {
      ...Object.fromEntries(parameters),
      status: status && i18n.t(`statuses.${status}`),
    },
  });
}
