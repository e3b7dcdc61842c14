import { z } from 'zod';

export const mapOutlineSchema = z.object({
  credit: z.string(),
});

export type MapOutline = z.infer<typeof mapOutlineSchema>;

export const outlineResponseSchema = z.object({ outline: mapOutlineSchema.nullable() });
