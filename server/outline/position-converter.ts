import proj4 from 'proj4';

import type { Coordinates } from '@domain/places/geometry';

import { createOutlineFileError } from './file-errors';

/** EPSG:27700 with Ordnance Survey's Helmert transformation, which is accurate to about 3.5 m. */
const NATIONAL_GRID =
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
  '+towgs84=446.448,-125.157,542.06,0.1502,0.247,0.8421,-20.4894 +units=m';
const MAX_EASTING = 700_000;
const MAX_NORTHING = 1_300_000;

const nationalGrid = proj4(NATIONAL_GRID, 'WGS84');

/** Takes degrees or National Grid metres. Many files name no CRS, so the two are distinguished by range. */
export function convertPosition(position: unknown): Coordinates {
  const [x, y]: unknown[] = Array.isArray(position) ? position : [];
  if (typeof x !== 'number' || typeof y !== 'number') throw createOutlineFileError('invalidGeometry');
  if (Math.abs(x) <= 180 && Math.abs(y) <= 90) return { lat: y, lng: x };
  if (x < 0 || x > MAX_EASTING || y < 0 || y > MAX_NORTHING) throw createOutlineFileError('unsupportedCrs');

  const converted = nationalGrid.forward({ x, y });
  return { lat: converted.y, lng: converted.x };
}
