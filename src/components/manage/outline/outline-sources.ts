import type { Coordinates } from '@domain/places/geometry';

export const OUTLINE_SOURCES = ['openStreetMap', 'ordnanceSurvey'] as const;
export type OutlineSourceName = (typeof OUTLINE_SOURCES)[number];

/** Overpass selectors, each with its radius in metres. */
const OVERPASS_SELECTORS: [selector: string, radius: number][] = [
  ['way[highway]', 3000],
  ['way[waterway]', 3000],
  ['way[railway=rail]', 3000],
  ['wr[natural~"^(water|wood|coastline)$"]', 3000],
  ['wr[landuse=forest]', 3000],
  ['wr[leisure~"^(park|pitch)$"]', 3000],
  ['way[building]', 800],
];

/** The page where an admin gets a file. The app itself never contacts it. */
export function buildSourceUrl(source: OutlineSourceName, { lat, lng }: Coordinates): string {
  if (source === 'ordnanceSurvey') return 'https://osdatahub.os.uk/downloads/open';
  const statements = OVERPASS_SELECTORS.map(([selector, radius]) => `  ${selector}(around:${radius},${lat},${lng});`);
  const query = ['[out:json][timeout:90];', '(', ...statements, ');', 'out geom;'].join('\n');
  return `https://overpass-turbo.eu/?Q=${encodeURIComponent(query)}&C=${lat};${lng};13`;
}
