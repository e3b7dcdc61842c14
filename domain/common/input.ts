import { z } from 'zod/v3';

import type { Schema } from './schema';

export const JSON_BODY_MAX_BYTES = 256 * 1024;
export const SEARCH_QUERY_MAX_LENGTH = 100;
export const MANAGER_PAGE_SIZE = 50;
const REORDER_MAX_IDS = 5000;

const MIN_TIMESTAMP_MS = Date.UTC(2000, 0);
const MAX_TIMESTAMP_MS = Date.UTC(2100, 0);
const TIMESTAMP_FORMAT_MESSAGE = 'Give a real date and time with its offset, such as 2027-07-06T19:00:00+01:00';

/** Normalises line endings, and drops control characters and unpaired surrogates, which XML and UTF-8 cannot hold. */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n?|[\v\f]/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\ufffe\uffff]/gu, '')
    .trim();
}

export function buildMaxLengthMessage(maxLength: number): string {
  return `Use ${maxLength.toLocaleString('en-GB')} characters or fewer`;
}

function createCleanTextSchema(cleanedTextSchema: z.ZodString, typeMessage: string): Schema<string, string> {
  return z.string({ message: typeMessage }).transform(cleanText).pipe(cleanedTextSchema);
}

function createMaxLengthSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, buildMaxLengthMessage(maxLength));
}

export function createTextSchema(maxLength: number, typeMessage = 'Enter this as text'): Schema<string, string> {
  return createCleanTextSchema(createMaxLengthSchema(maxLength), typeMessage);
}

export function createRequiredTextSchema(maxLength: number, requiredMessage: string): Schema<string, string> {
  return createCleanTextSchema(createMaxLengthSchema(maxLength).min(1, requiredMessage), requiredMessage);
}

/** Missing and blank values both become null. */
export function createOptionalTextSchema(maxLength: number): Schema<string | null, string | null | undefined> {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

export function createIntegerSchema(message: string): z.ZodNumber {
  return z.number({ message }).int(message).safe(message);
}

const ID_MESSAGE = 'This is not a valid ID';
export const idInputSchema = z.string({ message: ID_MESSAGE }).uuid(ID_MESSAGE).toLowerCase();

/** Accepts any UTC offset and outputs the `toISOString` form. */
export function createTimestampSchema(requiredMessage: string): Schema<string, string> {
  return z
    .string({ message: requiredMessage })
    .min(1, requiredMessage)
    .datetime({ offset: true, message: TIMESTAMP_FORMAT_MESSAGE })
    .refine(
      (timestamp) => Date.parse(timestamp) >= MIN_TIMESTAMP_MS && Date.parse(timestamp) < MAX_TIMESTAMP_MS,
      'Choose a year between 2000 and 2099'
    )
    .transform((timestamp) => new Date(timestamp).toISOString());
}

const LATITUDE_MESSAGE = 'Enter a latitude between −90 and 90';
const LONGITUDE_MESSAGE = 'Enter a longitude between −180 and 180';
export const latitudeSchema = z
  .number({ message: LATITUDE_MESSAGE })
  .min(-90, LATITUDE_MESSAGE)
  .max(90, LATITUDE_MESSAGE);
export const longitudeSchema = z
  .number({ message: LONGITUDE_MESSAGE })
  .min(-180, LONGITUDE_MESSAGE)
  .max(180, LONGITUDE_MESSAGE);

/** Fields of every content input. One schema serves both POST and PUT. */
export const itemInputSchema = z.object({
  /** POST only. Repeating an ID returns the first item, so a retry creates no duplicate. */
  id: idInputSchema.optional(),
  /** PUT only: the version that the form loaded. A mismatch is refused with 409. */
  version: createIntegerSchema('This is not a valid version').optional(),
});

export type ItemInput = z.output<typeof itemInputSchema>;

/** A boolean in a query string or a multipart form. */
export const flagSchema = z
  .enum(['true', 'false'], { message: 'Choose true or false' })
  .default('false')
  .transform((flag) => flag === 'true');

export const previewQuerySchema = z.object({ preview: flagSchema });

export const listQuerySchema = z.object({
  q: createTextSchema(SEARCH_QUERY_MAX_LENGTH).default(''),
  cursor: z.string().max(1000).optional(),
});

export type ListQuery = z.output<typeof listQuerySchema>;

/** `ids` may be a subset: those items swap among the positions that they already hold. */
export const reorderInputSchema = z.object({
  ids: z
    .array(idInputSchema, { message: 'List the items in their new order' })
    .min(1, 'List the items in their new order')
    .max(REORDER_MAX_IDS, `Move ${REORDER_MAX_IDS} items or fewer at a time`)
    .refine((ids) => new Set(ids).size === ids.length, 'List each item once'),
});
