import { ValidationError } from 'yup';
import { OperationError } from './OperationError.js';
import { VALIDATION_MESSAGES } from './validationMessages.js';

// A validation issue is `{ code, ...parameters }`, where `code` is a key of VALIDATION_MESSAGES.

export function formatValidationIssue(issue) {
  return VALIDATION_MESSAGES[issue.code].replace(
    /\{\{(\w+)\}\}/g,
    (_, name) => issue[name],
  );
}

export function createFieldError(field, issue) {
  return new OperationError(
    'invalid-argument',
    'invalid_field',
    `Invalid field "${field}": ${formatValidationIssue(issue)}`,
    { field, issue },
  );
}

/** Returns `{ values, fieldIssues }`: the normalized values, or null and each `{ field, issue }`. */
export function validateValues(schema, input) {
  try {
    const values = schema.validateSync(input, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
    return { values, fieldIssues: [] };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const fieldIssues = error.inner.map(({ path, errors: [message] }) => ({
      field: path,
      // A string is yup's default message for a value of the wrong type.
      issue: typeof message === 'string' ? { code: 'invalidValue' } : message,
    }));
    return { values: null, fieldIssues };
  }
}

/** Returns the normalized values, or throws the error of the first invalid field. */
export function parseValues(schema, input) {
  const { values, fieldIssues } = validateValues(schema, input);
  if (fieldIssues.length > 0) {
    throw createFieldError(fieldIssues[0].field, fieldIssues[0].issue);
  }
  return values;
}
