import { object } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits.js';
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

export const savePartnerSchema = partnerContentSchema.shape({
  id: idSchema,
  baseVersion: baseVersionSchema,
});

export const partnerIdSchema = object({ partnerId: idSchema });

export const transferPartnerSchema = partnerIdSchema.shape({
  ownerId: idSchema,
});
