import { SLUG_MAX_LENGTH, SLUG_PATTERN } from './schema';

export const JOIN_CODE_PREFIX = 'cr-join:';

export function buildJoinCode(slug: string): string {
  return JOIN_CODE_PREFIX + slug;
}

export function buildPublicPageUrl(serverUrl: string, slug: string): string {
  return `${serverUrl}/c/${slug}`;
}

export function buildPublicItemUrl(
  serverUrl: string,
  slug: string,
  kind: 'news' | 'events' | 'alerts' | 'guidance',
  itemId: string
): string {
  return `${buildPublicPageUrl(serverUrl, slug)}/${kind}/${itemId}`;
}

/** Trims and lower-cases `text`. Returns null if the result is not a valid slug. */
export function parseSlug(text: string): string | null {
  const slug = text.trim().toLowerCase();
  return slug.length <= SLUG_MAX_LENGTH && SLUG_PATTERN.test(slug) ? slug : null;
}

/** Returns the slug in `cr-join:<slug>` or in a public page URL on `serverUrl`, and null for any other text. */
export function parseJoinCode(text: string, serverUrl: string): string | null {
  const code = text.trim().toLowerCase();
  // Some link handlers rewrite `cr-join:slug` as `cr-join://slug`.
  const prefixes = [`${JOIN_CODE_PREFIX}//`, JOIN_CODE_PREFIX, buildPublicPageUrl(serverUrl.toLowerCase(), '')];
  const prefix = prefixes.find((candidate) => code.startsWith(candidate));
  if (!prefix) return null;

  const [path = ''] = code.slice(prefix.length).split(/[?#]/, 1);
  return parseSlug(path.replace(/\/$/, ''));
}
