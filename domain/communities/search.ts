export const COMMUNITY_PAGE_SIZE = 25;

// With a space, a partly typed inward code is recognisable too. Without one, only a complete postcode is.
const POSTCODE_PATTERN = /\b([a-z]{1,2}\d[a-z\d]?)(?:[\s-]+\d[a-z]{0,2}|\d[a-z]{2})\b/gi;

// Two district digits determine where the inward code starts, even when it is incomplete.
const UNSPACED_PARTIAL_PATTERN = /\b([a-z]{1,2}\d[a-z\d])\d[a-z]?\b/gi;

/** Cuts each UK postcode in `query` to its outward code (`ab36 8ux` to `ab36`), which identifies no household. */
export function truncatePostcode(query: string): string {
  return query.replace(POSTCODE_PATTERN, '$1').replace(UNSPACED_PARTIAL_PATTERN, '$1').trim();
}
