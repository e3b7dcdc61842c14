const DECIMAL = String.raw`\d{1,7}(?:[.,]\d{1,30})?`;
const MINUTES_AND_SECONDS = String.raw`(?: ?(${DECIMAL}) ?['′’](?: ?(${DECIMAL}) ?["″”])?)?`;
/** Captures the degrees, minutes, seconds and hemisphere. */
const ANGLE = String.raw`([+−–-]?${DECIMAL}(?:e[+-]?\d{1,3})?)(?: ?[°º]${MINUTES_AND_SECONDS})?(?: ?([NSEW]))?`;

const ANGLE_PATTERN = new RegExp(`^${ANGLE}$`, 'i');
const PAIR_PATTERN = new RegExp(String.raw`^\(?(?<lat>${ANGLE})[\s,;/]{1,5}(?<lng>${ANGLE})\)?$`, 'i');
const WELL_KNOWN_TEXT_PATTERN = /^POINT ?\((?<lng>\S+) (?<lat>[^\s)]+)\)$/i;

const HEMISPHERE_SIGNS: Record<'lat' | 'lng', Record<string, number>> = { lat: { N: 1, S: -1 }, lng: { E: 1, W: -1 } };

/** Parses `-3.07`, `-3,07`, `3.07° W` or `3°04'12"W`. Returns NaN for anything else. */
export function parseDegrees(text: string, axis: 'lat' | 'lng'): number {
  const [, degreesText, minutes = '0', seconds = '0', hemisphere] = ANGLE_PATTERN.exec(text.replaceAll(',', '.')) ?? [];
  if (!degreesText) return NaN;

  const unsignedText = degreesText.replace(/^[−–-]/, '');
  const hasMinus = unsignedText !== degreesText;
  const magnitude = Number(unsignedText) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (!hemisphere) return hasMinus ? -magnitude : magnitude;

  const sign = HEMISPHERE_SIGNS[axis][hemisphere.toUpperCase()] ?? NaN;
  return hasMinus && sign > 0 ? NaN : sign * magnitude;
}

/** Splits `57.2, -3.07`, which has the latitude first, or `POINT (-3.07 57.2)`, which has it last. */
export function splitCoordinatePair(text: string): { lat: string; lng: string } | undefined {
  const { lat, lng } = (WELL_KNOWN_TEXT_PATTERN.exec(text) ?? PAIR_PATTERN.exec(text))?.groups ?? {};
  return lat && lng ? { lat, lng } : undefined;
}

/** Rounds to about 1 cm. */
export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}
