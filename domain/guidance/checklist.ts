import { parseGuidanceStep, serializeGuidanceStep } from './steps';

interface ChecklistProgress {
  checkedCount: number;
  stepCount: number;
}

/**
 * The key of each step that can be checked, which excludes warnings. A key is the step's section and wording, so it
 * survives a reorder but not a rewording.
 */
export function listStepKeys(steps: string[]): string[] {
  return steps
    .map(parseGuidanceStep)
    .filter((step) => step.section !== 'danger')
    .map(serializeGuidanceStep);
}

export function calculateChecklistProgress(steps: string[], checkedKeys: readonly string[]): ChecklistProgress {
  const stepKeys = listStepKeys(steps);
  return { checkedCount: stepKeys.filter((key) => checkedKeys.includes(key)).length, stepCount: stepKeys.length };
}

/** Toggles `stepKey`, and drops the keys of steps that no longer exist. */
export function toggleStepKey(steps: string[], checkedKeys: readonly string[], stepKey: string): string[] {
  return listStepKeys(steps).filter((key) =>
    key === stepKey ? !checkedKeys.includes(key) : checkedKeys.includes(key)
  );
}
