import { createHash, randomBytes } from 'node:crypto';

export function generateToken(byteCount = 32): string {
  return randomBytes(byteCount).toString('base64url');
}

/** A fast, unsalted hash is enough for tokens, which are random and too long to guess. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
