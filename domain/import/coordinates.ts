import type { Coordinates } from '../places/geometry';
import { parseCoordinates } from '../places/parse-coordinates';

const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const ANGLE_NOTATION_PATTERN = /[°ºNSEW]/i;
const WELL_KNOWN_TEXT_PATTERN = /^POINT ?\((\S+) ([^\s)]+)\)$/i;

function parseDecimal(text: string): number {
  const decimalText = text.replace(',', '.').replace(/^[−–]/, '-');
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : NaN;
}

/** Parses a latitude cell and a longitude cell. An unreadable one gives NaN, and ranges are left to the input schema. */
export function parseCoordinateCells(latText: string, lngText: string): Coordinates {
  const pairText = `${latText}; ${lngText}`;
  const position = ANGLE_NOTATION_PATTERN.test(pairText) ? parseCoordinates(pairText) : null;
  return position ?? { lat: parseDecimal(latText), lng: parseDecimal(lngText) };
}

/** Parses what the place form accepts, and also `POINT (-3.07 57.2)`, which has the longitude first. */
export function parsePositionCell(text: string): Coordinates | null {
  const [, lngText, latText] = WELL_KNOWN_TEXT_PATTERN.exec(text) ?? [];
  return latText && lngText ? parseCoordinateCells(latText, lngText) : parseCoordinates(text);
}

/** Rounds to about 1 cm. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}
