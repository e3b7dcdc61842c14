import { z } from 'zod/v3';

export const AREA_KINDS = ['park', 'woodland', 'lake', 'building'] as const;
export const LINE_KINDS = ['stream', 'river', 'railway', 'path', 'track', 'street', 'main_road'] as const;

export type AreaKind = (typeof AREA_KINDS)[number];
export type LineKind = (typeof LINE_KINDS)[number];
export type FeatureKind = AreaKind | LineKind;

export function isAreaKind(kind: FeatureKind): kind is AreaKind {
  return AREA_KINDS.some((areaKind) => areaKind === kind);
}

/** Every line or polygon ring that shares a kind and a name. */
const outlineFeatureSchema = z.object({
  kind: z.enum([...AREA_KINDS, ...LINE_KINDS]),
  name: z.string().optional(),
  /** The output of `encodePaths`. One string keeps validation cheap when the cache loads at launch. */
  paths: z.string(),
});

export type OutlineFeature = z.infer<typeof outlineFeatureSchema>;

export const mapOutlineSchema = z.object({
  credit: z.string(),
  /** The projection origin of `features`: the community's centre at the time of the upload. */
  origin: z.object({ lat: z.number().finite(), lng: z.number().finite() }),
  features: z.array(outlineFeatureSchema),
});

export type MapOutline = z.infer<typeof mapOutlineSchema>;

export const outlineResponseSchema = z.object({ outline: mapOutlineSchema.nullable() });
