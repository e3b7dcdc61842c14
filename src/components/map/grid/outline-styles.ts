import type { ColorToken } from '@domain/common/palette';
import type { AreaKind, FeatureKind, LineKind } from '@domain/outline/schema';

export const AREA_COLORS: Record<AreaKind, ColorToken> = {
  park: 'map-park',
  woodland: 'map-woodland',
  lake: 'map-water',
  building: 'map-building',
};

interface LineStyle {
  color: ColorToken;
  edgeColor?: ColorToken;
  /** In pixels, at one pixel per metre. */
  width: number;
  dashPattern?: string;
}

export const LINE_STYLES: Record<LineKind, LineStyle> = {
  stream: { color: 'map-water', width: 4.5 },
  river: { color: 'map-water', width: 17 },
  railway: { color: 'outline', width: 3, dashPattern: '12 3' },
  path: { color: 'map-path', width: 1.8, dashPattern: '5 4' },
  track: { color: 'map-road', edgeColor: 'map-road-edge', width: 4.5 },
  street: { color: 'map-road', edgeColor: 'map-road-edge', width: 9 },
  main_road: { color: 'map-main-road', edgeColor: 'map-main-road-edge', width: 13 },
};

/** The least scale, in pixels per metre, at which each kind is drawn. */
export const MIN_SCALES: Record<FeatureKind, number> = {
  main_road: 0,
  river: 0,
  lake: 0,
  railway: 0,
  woodland: 0.01,
  street: 0.02,
  stream: 0.04,
  park: 0.05,
  track: 0.08,
  path: 0.1,
  building: 0.2,
};

/** The kinds that are named, in order of priority, with the colour of the name. */
export const NAME_COLORS: [FeatureKind, ColorToken][] = [
  ['main_road', 'body'],
  ['river', 'map-water-ink'],
  ['lake', 'map-water-ink'],
  ['street', 'body'],
  ['stream', 'map-water-ink'],
  ['woodland', 'map-green-ink'],
  ['park', 'map-green-ink'],
  ['track', 'body'],
  ['path', 'body'],
];

/** Lines widen more slowly than the map grows, as on a printed map. */
export function calculateLineWidth({ width }: LineStyle, scale: number): number {
  return Math.max(1.1, width * Math.sqrt(scale));
}
