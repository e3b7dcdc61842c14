import { z } from 'zod';

import { DEFAULT_ICON_BY_KIND, type GuidanceFormValues, guidanceInputSchema } from './input';
import type { GuidanceTopic } from './schema';
import { groupGuidanceSteps, type GuidanceStep, serializeGuidanceStep, STEP_SECTIONS, type StepSection } from './steps';

/** A topic as its form holds it. `steps` is kept in `STEP_SECTIONS` order. */
export interface TopicValues extends Pick<GuidanceTopic, 'kind' | 'icon' | 'title'> {
  steps: GuidanceStep[];
}

export const topicValuesSchema = z
  .transform((values: TopicValues): GuidanceFormValues => ({
    ...values,
    steps: values.steps.map(serializeGuidanceStep),
  }))
  .pipe(guidanceInputSchema);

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
