export const QC_CHECK_NAMES = [
  'shade',
  'width',
  'bonding_strength',
  'shrinkage',
];

export function getQcResult(checks) {
  return checks.every(check => check.pass) ? 'pass' : 'fail';
}

export function getNewQcRecordFields({ user, now }, checks) {
  return {
    ownerId: user.id,
    at: now,
    result: getQcResult(checks),
    approvedBy: null,
    rejectedBy: null,
    rejectReason: null,
    reviewedAt: null,
    isOpen: true,
  };
}
