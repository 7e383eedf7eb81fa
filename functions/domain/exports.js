import { getCreationFields } from './events.js';
import { areLinesEqual } from './lines.js';

export const EXPORT_STATUSES = [
  'draft',
  'qc_pending',
  'qc_passed',
  'qc_failed',
  'shipped',
];

// The statuses from which each transition is possible. An archived export allows none.
export const EXPORT_SOURCE_STATUSES = {
  edit: ['draft', 'qc_pending', 'qc_passed', 'qc_failed'],
  archive: ['draft', 'qc_pending', 'qc_passed', 'qc_failed'],
  submit: ['draft'],
  inspect: ['qc_pending', 'qc_passed', 'qc_failed'],
  ship: ['qc_passed'],
};

export function isExportTransitionAllowed(exportOrder, transition) {
  return (
    !exportOrder.isArchived &&
    EXPORT_SOURCE_STATUSES[transition].includes(exportOrder.status)
  );
}

/** Returns `status`, or the more specific `archived` or `awaiting_review`. */
export function getExportStage({ status, isArchived, isAwaitingReview }) {
  if (isArchived) {
    return 'archived';
  }
  return isAwaitingReview ? 'awaiting_review' : status;
}

const NO_INSPECTION_FIELDS = {
  latestQcRecordId: null,
  latestQcAt: null,
  isAwaitingReview: false,
};

export const VOIDED_INSPECTION_FIELDS = {
  ...NO_INSPECTION_FIELDS,
  status: 'qc_pending',
};

/** Tells whether saving `lines` returns `exportOrder`, which is null when new, to QC. */
export function isInspectionVoided(exportOrder, lines) {
  return (
    Boolean(exportOrder) &&
    exportOrder.status !== 'draft' &&
    !areLinesEqual(exportOrder.lines, lines)
  );
}

export function getNewExportFields(context) {
  return {
    ...getCreationFields(context),
    ...NO_INSPECTION_FIELDS,
    qcRecordIds: [],
    number: null,
    status: 'draft',
    isArchived: false,
    shippedAt: null,
  };
}

/** Returns the stored fields that exist so that queries can select on them. */
export function getDerivedExportFields(exportOrder) {
  const isOpen = !exportOrder.isArchived && exportOrder.status !== 'shipped';
  return {
    isOpen,
    openItemIds: isOpen ? exportOrder.lines.map(line => line.itemId) : [],
  };
}
