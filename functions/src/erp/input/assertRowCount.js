import { createInputError } from '../inputError.js';

export function assertRowCount(rowCount, maxRowCount) {
  if (rowCount > maxRowCount) {
    throw createInputError(
      'too_many_rows',
      `The request has more than ${maxRowCount} rows. Split it, or import the file with the server console.`,
    );
  }
}
