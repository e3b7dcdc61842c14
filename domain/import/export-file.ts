import { formatDateKey, type Instant } from '../common/date-format';
import type { Community } from '../communities/schema';

export const EXPORT_MIME_TYPE = 'application/zip';

/** `glenorrin-2027-01-08.zip`. */
export function buildExportFileName({ slug, timeZone }: Pick<Community, 'slug' | 'timeZone'>, now: Instant): string {
  return `${slug}-${formatDateKey(now, timeZone)}.zip`;
}
