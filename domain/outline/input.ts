import { z } from 'zod/v3';

import { createRequiredTextSchema } from '../common/input';
import { BYTES_PER_MEGABYTE } from '../common/sizes';

export const OUTLINE_LIMITS = {
  credit: 120,
  fileMegabytes: 20,
  nestingDepth: 20,
  /** About as many features as fit in `fileMegabytes` at the minimum size of a point feature. */
  featureCount: 250_000,
  /** Features are clipped to this distance north, south, east and west of the community's centre. */
  radiusKm: 10,
  compressedBytes: 100_000,
  uncompressedBytes: 400_000,
  featureName: 60,
} as const;

export const OUTLINE_MAX_FILE_BYTES = OUTLINE_LIMITS.fileMegabytes * BYTES_PER_MEGABYTE;

export const outlineInputSchema = z.object({
  credit: createRequiredTextSchema(OUTLINE_LIMITS.credit, 'Enter the credit line for this map data'),
});
