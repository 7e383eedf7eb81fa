import { object } from 'yup';
import { createCondition } from '../../domain/conditions.js';
import { dateSchema, makeOptional } from '../../domain/schemas/fields.js';
import { addDays, getInstantInZone } from '../../domain/time.js';
import { parseValues } from '../../domain/validation.js';
import { createInputError } from '../../src/erp/inputError.js';

const dateRangeSchema = object({
  from: makeOptional(dateSchema),
  to: makeOptional(dateSchema),
});

/**
 * Converts inclusive dates to `{ dates, instants }`, two half-open `{ start, end }` intervals.
 * An unbounded side is null.
 */
export function parseDateRange(options, timeZone) {
  const { from, to } = parseValues(dateRangeSchema, options);
  if (from && to && from > to) {
    throw createInputError(
      'invalid_date_range',
      `--from ${from} is after --to ${to}.`,
    );
  }
  const dates = { start: from, end: to && addDays(to, 1) };
  const getMidnight = date => date && getInstantInZone(date, 0, timeZone);
  return {
    dates,
    instants: { start: getMidnight(dates.start), end: getMidnight(dates.end) },
  };
}

export function getIntervalConditions(field, { start, end }) {
  return [
    start && createCondition(field, '>=', start),
    end && createCondition(field, '<', end),
  ].filter(Boolean);
}
