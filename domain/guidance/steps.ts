/** In display order: life-safety warnings come first. `general` holds steps with no prefix. */
export const STEP_SECTIONS = ['danger', 'general', 'before', 'during', 'after'] as const;
export type StepSection = (typeof STEP_SECTIONS)[number];

export interface GuidanceStep {
  section: StepSection;
  text: string;
}

export interface StepGroup {
  section: StepSection;
  texts: string[];
}

// The section is a readable prefix, so `steps` stays a plain list of strings for any API client.
const SECTION_PREFIXES: Record<StepSection, string> = {
  danger: 'Danger:',
  general: '',
  before: 'Before:',
  during: 'During:',
  after: 'After:',
};

export function parseGuidanceStep(step: string): GuidanceStep {
  const lowerCaseStep = step.toLowerCase();
  const section =
    STEP_SECTIONS.find((candidate) => candidate !== 'general' && lowerCaseStep.startsWith(`${candidate}:`)) ??
    'general';
  return { section, text: step.slice(SECTION_PREFIXES[section].length).trim() };
}

export function serializeGuidanceStep({ section, text }: GuidanceStep): string {
  return `${SECTION_PREFIXES[section]} ${text}`.trim();
}

/** Groups `steps` by section in display order, omitting empty sections. */
export function groupGuidanceSteps(steps: string[]): StepGroup[] {
  const parsedSteps = steps.map(parseGuidanceStep);
  return STEP_SECTIONS.map((section) => ({
    section,
    texts: parsedSteps.filter((step) => step.section === section).map((step) => step.text),
  })).filter((group) => group.texts.length > 0);
}
