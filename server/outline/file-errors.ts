import { OUTLINE_LIMITS } from '@domain/outline/input';

import { type ApiError, createFieldError } from '../http/api-error';
import { UPLOAD_FIELD } from '../http/upload';
import { formatCount } from '../lib/format-count';

const MESSAGES = {
  invalidJson:
    'This file could not be read as GeoJSON. It may be another format, or cut short. Export it again as GeoJSON',
  noFeatures: 'This file holds no GeoJSON features. Export it again and choose GeoJSON, not raw data',
  nestingTooDeep: `This file is nested more than ${OUTLINE_LIMITS.nestingDepth} levels deep. Export it again as GeoJSON`,
  tooManyFeatures: `This file has more than ${formatCount(OUTLINE_LIMITS.featureCount, 'feature')}. Export a smaller area`,
  invalidGeometry: 'A shape in this file has damaged coordinates. Export it again as GeoJSON',
  unsupportedCrs:
    'This file’s coordinates are neither latitude and longitude nor British National Grid. Export it again as WGS 84 (EPSG:4326)',
  noKnownFeatures:
    'We found no roads, paths or water in this file. Use data from OpenStreetMap or Ordnance Survey, with its properties kept',
  outOfRange: `Nothing in this file is within ${OUTLINE_LIMITS.radiusKm} km of your community’s centre. Check the area that you exported, and the centre in your community’s settings`,
  tooDetailed: 'This file has too much detail to keep on a phone. Export a smaller area',
};

export function createOutlineFileError(reason: keyof typeof MESSAGES): ApiError {
  return createFieldError(UPLOAD_FIELD, MESSAGES[reason]);
}
