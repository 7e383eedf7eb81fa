import { formatInstantInZone } from '../../domain/time.js';

// A sequence restarts with each year of the company's time zone.
function getSequenceId({ now, timeZone }, prefix) {
  return `${prefix}-${formatInstantInZone(now, timeZone, 'YYYY')}`;
}

export function getSequencePath(context, prefix) {
  return `numberSequences/${getSequenceId(context, prefix)}`;
}

/** Returns the next `PREFIX-YYYY-NNNNN`. It commits with the transaction, so numbers are gapless. */
export async function allocateNumber(context, prefix) {
  const sequenceId = getSequenceId(context, prefix);
  const sequence = await context.transaction.getDocument(
    'numberSequences',
    sequenceId,
  );
  const lastNumber = (sequence?.lastNumber ?? 0) + 1;
  context.transaction.writeDocument('numberSequences', sequenceId, {
    lastNumber,
  });
  return `${sequenceId}-${String(lastNumber).padStart(5, '0')}`;
}
