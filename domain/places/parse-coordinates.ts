import { type Coordinates, roundCoordinates } from './geometry';

const MAX_LINK_LENGTH = 2000;
const MAX_PAIR_LENGTH = 100;

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;

/** In priority order: a link's pin comes before the centre of its viewport. */
const LINK_PATTERNS = [
  `.*!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `(?:[?&](?:q|query|ll|coordinate|destination|daddr)=|/(?:search|place)/)${DECIMAL},[+ ]?${DECIMAL}`,
  `(?:/@|^geo:(?!0,0))${DECIMAL},${DECIMAL}`,
  `[?&]cp=${DECIMAL}~${DECIMAL}`,
  `#map=[0-9.]+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source, 'i'));

/** Degrees, with optional minutes and seconds. */
const ANGLE = String.raw`[-+]?\d+(?:\.\d+)?(?: ?°(?: ?\d+(?:\.\d+)? ?'(?: ?\d+(?:\.\d+)? ?")?)?)?`;
const SEPARATOR = '(?: ?[,;/] ?| )';

const PAIR_PATTERNS = [
  `^(${ANGLE})${SEPARATOR}(${ANGLE})$`,
  `^(${ANGLE} ?[NSEW])${SEPARATOR}?(${ANGLE} ?[NSEW])$`,
  `^([NSEW] ?${ANGLE})${SEPARATOR}?([NSEW] ?${ANGLE})$`,
].map((source) => new RegExp(source));

function matchPair(text: string, patterns: RegExp[]): [string, string] | null {
  const [, first, second] = patterns.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  return first && second ? [first, second] : null;
}

function normalizeLink(link: string): string {
  return link.replace(/%2C/gi, ',').replace(/%7E/gi, '~').replace(/%20/g, ' ');
}

function normalizePair(text: string): string {
  const pair = text
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s()[\]\u200e\u200f]+/g, ' ')
    .trim();
  return pair.includes('.') ? pair : pair.replace(/(\d+),(\d+)/g, '$1.$2');
}

/** Returns NaN when the minutes or seconds are 60 or more. */
function parseAngle(text: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = text.match(/[\d.]+/g)?.map(Number) ?? [];
  if (minutes >= 60 || seconds >= 60) return NaN;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return /[-SW]/.test(text) ? -magnitude : magnitude;
}

function findAnglePair(text: string): [string, string] | null {
  if (/^(https?|geo):/i.test(text)) {
    return text.length <= MAX_LINK_LENGTH ? matchPair(normalizeLink(text), LINK_PATTERNS) : null;
  }
  return text.length <= MAX_PAIR_LENGTH ? matchPair(normalizePair(text), PAIR_PATTERNS) : null;
}

/**
 * Parses a position as maps apps copy it: decimal degrees, degrees with minutes and seconds, or a link that contains
 * the coordinates. Returns null for any other text and for values out of range.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const pair = findAnglePair(text.trim());
  if (!pair) return null;

  const [latitudeText, longitudeText] = /[EW]/.test(pair[0]) ? [pair[1], pair[0]] : pair;
  if (/[EW]/.test(latitudeText) || /[NS]/.test(longitudeText)) return null;

  const lat = parseAngle(latitudeText);
  const lng = parseAngle(longitudeText);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** `57.2041, -3.0712`, to about 10 cm. */
export function formatCoordinates(coordinates: Coordinates): string {
  const { lat, lng } = roundCoordinates(coordinates);
  return `${lat}, ${lng}`;
}
