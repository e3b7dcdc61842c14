import { z } from 'zod/v3';

import { DEFAULT_ICON_BY_KIND, type GuidanceInput, guidanceInputSchema } from './input';
import type { GuidanceTopic } from './schema';
import { groupGuidanceSteps, type GuidanceStep, serializeGuidanceStep, STEP_SECTIONS, type StepSection } from './steps';

/** A topic as its form holds it. `steps` is kept in `STEP_SECTIONS` order. */
export interface TopicValues extends Pick<GuidanceTopic, 'kind' | 'icon' | 'title'> {
  steps: GuidanceStep[];
}

/** Applies `guidanceInputSchema` to the serialised steps, and reports each step's error at its `text`. */
export const topicValuesSchema = z.custom<TopicValues>().transform((values, context): GuidanceInput => {
  const result = guidanceInputSchema.safeParse({ ...values, steps: values.steps.map(serializeGuidanceStep) });
  if (result.success) return result.data;

  for (const { path, message } of result.error.issues) {
    const isStepIssue = typeof path.at(-1) === 'number';
    context.addIssue({ code: 'custom', path: isStepIssue ? [...path, 'text'] : path, message });
  }
  return z.NEVER;
});

export function toTopicValues(topic: GuidanceTopic | undefined): TopicValues {
  if (!topic) return { kind: 'other', icon: DEFAULT_ICON_BY_KIND.other, title: '', steps: [] };
  const steps = groupGuidanceSteps(topic.steps).flatMap(({ section, texts }) =>
    texts.map((text) => ({ section, text }))
  );
  return { kind: topic.kind, icon: topic.icon, title: topic.title, steps };
}

/** The index at which an inserted step becomes the last of `section`. */
export function findSectionEndIndex(steps: GuidanceStep[], section: StepSection): number {
  return steps.filter((step) => STEP_SECTIONS.indexOf(step.section) <= STEP_SECTIONS.indexOf(section)).length;
}
