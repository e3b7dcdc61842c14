/** Strips formatting, and the trunk zero of `+44 (0)…` or `+44 0…`, which must not be dialled. */
export function normalizePhoneNumber(phone: string): string {
  return phone
    .replace(/[\s.\u2010-\u2015\u202a-\u202e-]/g, '')
    .replace(/^(\(?(?:\+|00)\d{1,3}\)?)\(0\)/, '$1')
    .replace(/[()]/g, '')
    .replace(/^(\+|00)440/, '+44');
}

/** `normalizePhoneNumber` with `+44` replaced by `0`, so that both forms of a UK number compare equal. */
export function toNationalPhoneNumber(phone: string): string {
  return normalizePhoneNumber(phone).replace(/^\+44/, '0');
}

export function isValidPhoneNumber(phone: string): boolean {
  return /^\+?\d{7,15}$/.test(normalizePhoneNumber(phone));
}

export function buildTelUrl(phone: string): string {
  return `tel:${normalizePhoneNumber(phone)}`;
}
