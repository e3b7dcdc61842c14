import { normalizeSearchText } from '../common/search-text';
import { SLUG_MAX_LENGTH } from './schema';

/** Returns an empty string when `name` has no Latin letter or digit. */
export function suggestSlug(name: string): string {
  const words = normalizeSearchText(name).match(/[a-z0-9]+/g) ?? [];
  return words.join('-').slice(0, SLUG_MAX_LENGTH).replace(/-$/, '');
}
