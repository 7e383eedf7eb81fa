import { object, string } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits.js';
import { ROLES } from '../permissions.js';
import { createEnumSchema, emailSchema } from './fields.js';

export const setRoleSchema = object({
  email: emailSchema,
  role: createEnumSchema(ROLES),
});

export const signInSchema = object({
  email: emailSchema,
  // Not trimmed: a space is a valid password character.
  password: string()
    .required({ code: 'required' })
    .max(MAX_TEXT_LENGTHS.password, {
      code: 'textTooLong',
      maxLength: MAX_TEXT_LENGTHS.password,
    }),
});
