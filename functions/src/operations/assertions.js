import { findExcessLineIssues } from '../../domain/lines.js';
import { createPreconditionError } from '../../domain/OperationError.js';
import { createFieldError } from '../../domain/validation.js';

export function assertStatus(document, expectedStatuses) {
  if (!expectedStatuses.includes(document.status)) {
    throw createPreconditionError(
      'invalid_status',
      `Document "${document.id}" has status "${document.status}"; expected ${expectedStatuses.join(' or ')}.`,
      { status: document.status },
    );
  }
}

/** Refuses the first of `lines` above its quantity in `limitLines`, with validation issue `code`. */
export function assertLinesWithinLimits(lines, limitLines, code) {
  const [excess] = findExcessLineIssues(lines, limitLines, code);
  if (excess) {
    throw createFieldError(excess.field, excess.issue);
  }
}
