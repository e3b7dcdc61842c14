import { z } from 'zod/v3';

import { contactInputSchema } from '../contacts/input';
import { buildTelUrl, isValidPhoneNumber } from '../contacts/phone-number';

/** The links that a news body may hold. */
export const NEWS_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;

/** The URL for a typed web address, email address or phone number. Null for any other text. */
export function parseLinkAddress(text: string): string | null {
  const address = text.trim().replace(/^(mailto|tel):/i, '');
  if (z.string().email().safeParse(address).success) return `mailto:${address}`;
  if (isValidPhoneNumber(address)) return buildTelUrl(address);
  return contactInputSchema.shape.web.safeParse(address).data ?? null;
}
