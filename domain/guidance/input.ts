import { z } from 'zod/v3';

import { createRequiredTextSchema, createTextSchema, itemInputSchema } from '../common/input';
import { GUIDANCE_ICONS, GUIDANCE_KINDS, type GuidanceIcon, type GuidanceKind } from './schema';
import { parseGuidanceStep } from './steps';

/** `step` includes the section prefix. */
export const GUIDANCE_LIMITS = { title: 120, step: 500, stepCount: 30, count: 100 } as const;

export const DEFAULT_ICON_BY_KIND: Record<GuidanceKind, GuidanceIcon> = {
  power_cut: 'power',
  severe_weather: 'storm',
  flooding: 'flood',
  other: 'general',
};

const EMPTY_STEP_MESSAGE = 'Write this step or remove it';

const guidanceStepSchema = createTextSchema(GUIDANCE_LIMITS.step, EMPTY_STEP_MESSAGE).refine(
  (step) => parseGuidanceStep(step).text !== '',
  EMPTY_STEP_MESSAGE
);

export const guidanceInputSchema = itemInputSchema.extend({
  kind: z.enum(GUIDANCE_KINDS, { message: 'Choose a kind of emergency' }),
  /** When omitted, a new topic takes `DEFAULT_ICON_BY_KIND` and an existing one keeps its icon. */
  icon: z.enum(GUIDANCE_ICONS, { message: 'Choose an icon' }).optional(),
  title: createRequiredTextSchema(GUIDANCE_LIMITS.title, 'Enter a title'),
  steps: z
    .array(guidanceStepSchema, { message: 'Add at least one step' })
    .min(1, 'Add at least one step')
    .max(GUIDANCE_LIMITS.stepCount, `Use ${GUIDANCE_LIMITS.stepCount} steps or fewer`),
});

export type GuidanceInput = z.output<typeof guidanceInputSchema>;
