import { object, string } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits.js';
import { ROLES } from '../permissions.js';
import {
  createEnumSchema,
  createOptionalTextSchema,
  createTextSchema,
  emailSchema,
  optionalBooleanSchema,
} from './fields.js';

// An email address or a user id.
const userIdentifierSchema = createTextSchema(MAX_TEXT_LENGTHS.email);

export const setRoleSchema = object({
  email: emailSchema,
  role: createEnumSchema(ROLES),
  name: createOptionalTextSchema(MAX_TEXT_LENGTHS.name),
});

export const setActiveSchema = object({
  user: userIdentifierSchema,
  active: optionalBooleanSchema.required({ code: 'required' }),
});

export const transferRecordsSchema = object({
  sourceUser: userIdentifierSchema,
  targetUser: userIdentifierSchema,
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
