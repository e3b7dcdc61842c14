import { getRandomValues } from 'expo-crypto';

/** Returns `byteCount` cryptographically random bytes as hexadecimal. */
export function generateRandomHex(byteCount: number): string {
  const bytes = getRandomValues(new Uint8Array(byteCount));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
