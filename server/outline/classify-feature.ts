import { cleanText } from '@domain/common/input';
import { OUTLINE_LIMITS } from '@domain/outline/input';
import type { AreaKind, FeatureKind, LineKind } from '@domain/outline/schema';

/** Property values by lower-case key without underscores, since Ordnance Survey's spelling varies by file format. */
type Tags = Map<string, string>;

type Rule<Kind> = [kind: Kind, keys: string[], valuePattern: RegExp];

// OS Open Roads and OS OpenMap Local. Shapefiles truncate keys to ten characters.
const OS_ROAD_KEYS = ['function', 'roadfunction', 'class', 'roadclassification', 'classification', 'classifica'];
const OS_CODE_KEYS = ['featurecode', 'featcode'];

const NAME_KEYS = ['name', 'name1', 'distinctivename', 'distname', 'watercoursename'];
const ROAD_NUMBER_KEYS = ['ref', 'roadnumber', 'roadclassificationnumber'];

/** The first match wins. */
const LINE_RULES: Rule<LineKind>[] = [
  ['main_road', ['highway'], /^(motorway|trunk|primary|secondary)(_link)?$/],
  ['street', ['highway'], /^(tertiary|tertiary_link|unclassified|residential|living_street|pedestrian|road)$/],
  ['track', ['highway'], /^(service|track)$/],
  ['path', ['highway'], /^(footway|path|cycleway|bridleway|steps)$/],
  ['river', ['waterway', 'natural'], /^(river|canal|coastline)$/],
  ['stream', ['waterway'], /^(stream|ditch|drain)$/],
  ['railway', ['railway'], /^(rail|light_rail|narrow_gauge|tram)$/],
  ['main_road', OS_ROAD_KEYS, /^(motorway|primary road|a road|b road)/i],
  ['track', OS_ROAD_KEYS, /^(restricted local|secondary) access road/i],
  ['street', OS_ROAD_KEYS, /^(minor road|local (road|street|access road)|unclassified|not classified|classified unn)/i],
  ['river', ['form'], /^((inland|tidal) ?river|canal|lake)$/i],
  ['stream', OS_CODE_KEYS, /^156\d\d$/],
  ['railway', OS_CODE_KEYS, /^153\d\d$/],
];

const AREA_RULES: Rule<AreaKind>[] = [
  ['lake', ['natural', 'waterway', 'landuse'], /^(water|riverbank|reservoir)$/],
  ['building', ['building'], /^(?!no$)/],
  ['woodland', ['natural', 'landuse'], /^(wood|forest|orchard)$/],
  ['park', ['leisure', 'landuse'], /^(park|pitch|playground|recreation_ground|village_green|cemetery)$/],
  ['lake', OS_CODE_KEYS, /^156\d\d$/],
  ['building', OS_CODE_KEYS, /^15014$/],
  ['woodland', OS_CODE_KEYS, /^15999$/],
];

function readTags(properties: Record<string, unknown>): Tags {
  // Some OpenStreetMap converters nest the tags.
  const nestedTags = typeof properties.tags === 'object' ? properties.tags : null;
  const tags: Tags = new Map();
  for (const [key, value] of Object.entries({ ...properties, ...nestedTags })) {
    const text = typeof value === 'string' || typeof value === 'number' ? String(value) : '';
    if (text) tags.set(key.toLowerCase().replaceAll('_', ''), text);
  }
  return tags;
}

function findKind<Kind>(rules: Rule<Kind>[], tags: Tags): Kind | undefined {
  return rules.find(([, keys, valuePattern]) =>
    keys.some((key) => {
      const value = tags.get(key);
      return value !== undefined && valuePattern.test(value);
    })
  )?.[0];
}

function findName(kind: FeatureKind, tags: Tags): string {
  if (kind === 'building') return '';
  const keys = kind === 'main_road' ? [...NAME_KEYS, ...ROAD_NUMBER_KEYS] : NAME_KEYS;
  const name = keys.map((key) => tags.get(key)).find(Boolean) ?? '';
  return cleanText(name.slice(0, OUTLINE_LIMITS.featureName)).replace(/\s+/g, ' ');
}

/** Reads OpenStreetMap tags or Ordnance Survey attributes. Returns null for a feature that the map does not draw. */
export function classifyFeature(
  properties: Record<string, unknown>,
  isPolygon: boolean
): { kind: FeatureKind; name: string } | null {
  const tags = readTags(properties);
  // A closed road, such as a roundabout, may be exported as a polygon.
  const kind = (isPolygon ? findKind(AREA_RULES, tags) : undefined) ?? findKind(LINE_RULES, tags);
  return kind ? { kind, name: findName(kind, tags) } : null;
}
