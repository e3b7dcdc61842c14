import { z } from 'zod/v3';

import {
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  itemInputSchema,
} from '../common/input';
import { isValidPhoneNumber } from './phone-number';

export const CONTACT_LIMITS = {
  name: 160,
  category: 60,
  phone: 30,
  web: 500,
  description: 1000,
  count: 10_000,
} as const;

export const MAX_SORT_ORDER = 1_000_000;
const SORT_ORDER_MESSAGE = 'Enter a whole number from 0 to 1,000,000';

const webAddressSchema = z
  .string()
  .url()
  .regex(/^https?:\/\/[^\s/?#@]+([/?#]\S*)?$/i)
  .max(CONTACT_LIMITS.web)
  .pipe(z.string().refine((address) => /^[^.]+(\.[^.]+)+$/.test(new URL(address).hostname)));

/** Prefixes `https://` unless `address` already has a scheme. A colon before a port number is not a scheme. */
function addDefaultScheme(address: string): string {
  return /^[a-z][a-z0-9+.-]*:(?!\d+(\/|$))/i.test(address) ? address : `https://${address}`;
}

export const contactInputSchema = itemInputSchema.extend({
  name: createRequiredTextSchema(CONTACT_LIMITS.name, 'Enter a name'),
  category: createRequiredTextSchema(CONTACT_LIMITS.category, 'Enter a category'),
  phone: createOptionalTextSchema(CONTACT_LIMITS.phone).refine(
    (phone) => phone === null || isValidPhoneNumber(phone),
    'Enter a phone number with 7 to 15 digits'
  ),
  web: createOptionalTextSchema(CONTACT_LIMITS.web)
    .transform((address) => address && addDefaultScheme(address))
    .refine(
      (address) => address === null || webAddressSchema.safeParse(address).success,
      'Enter a web address that starts with http:// or https://, such as https://example.org'
    ),
  description: createOptionalTextSchema(CONTACT_LIMITS.description),
  /** When omitted, a new contact goes last and an existing one keeps its position. */
  sortOrder: createIntegerSchema(SORT_ORDER_MESSAGE)
    .min(0, SORT_ORDER_MESSAGE)
    .max(MAX_SORT_ORDER, SORT_ORDER_MESSAGE)
    .optional(),
});

export type ContactInput = z.output<typeof contactInputSchema>;
export type ContactFormValues = z.input<typeof contactInputSchema>;
