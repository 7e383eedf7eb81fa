import { lazy, object } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits.js';
import { createContactContentSchema } from './contacts.js';
import {
  baseVersionSchema,
  countrySchema,
  createEnumSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from './fields.js';

export const PARTNER_TYPES = ['customer', 'supplier'];

export const partnerContentSchema = object({
  type: createEnumSchema(PARTNER_TYPES),
  name: createTextSchema(MAX_TEXT_LENGTHS.name),
  country: countrySchema,
  paymentTerms: createOptionalTextSchema(MAX_TEXT_LENGTHS.name),
});

const savePartnerSchema = partnerContentSchema.shape({
  id: idSchema,
  baseVersion: baseVersionSchema,
});

/** A partner and its optional first `contact`, whose phone number is read in the partner's country. */
export const partnerFormSchema = lazy(({ country }) =>
  savePartnerSchema.shape({
    contact: createContactContentSchema(country).nullable(),
  }),
);

export const partnerIdSchema = object({ partnerId: idSchema });

export const transferPartnerSchema = partnerIdSchema.shape({
  ownerId: idSchema,
});
