/** Metres from the community's centre. */
export type Offset = [east: number, north: number];

export interface DemoFeature {
  /** As OpenStreetMap would tag it. */
  tags: Record<string, string>;
  /** `east,north` offsets, separated by spaces. A smooth curve is drawn through them. */
  controlPoints: string;
  /** Lines the road with houses, as far as this many metres from the community's centre. */
  housesWithinMetres?: number;
}

export interface DemoOutline {
  credit: string;
  lines: DemoFeature[];
  areas: DemoFeature[];
  buildings: { centre: Offset; width: number; depth: number }[];
}
