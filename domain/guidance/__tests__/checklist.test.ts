import { calculateChecklistProgress, toggleStepKey } from '../checklist';

const STEPS = ['Danger: Stay out of floodwater.', 'Before: Pack a bag.', 'During: Move upstairs.'];
const CHECKED_KEYS = toggleStepKey(STEPS, [], 'Before: Pack a bag.');

test('warnings do not count towards progress', () => {
  expect(calculateChecklistProgress(STEPS, CHECKED_KEYS)).toEqual({ checkedCount: 1, stepCount: 2 });
});

test('a checked step survives a reorder', () => {
  expect(calculateChecklistProgress([STEPS[1], STEPS[2], STEPS[0]], CHECKED_KEYS).checkedCount).toBe(1);
});

test('a reworded step is no longer checked', () => {
  expect(calculateChecklistProgress(['Before: Pack a waterproof bag.'], CHECKED_KEYS).checkedCount).toBe(0);
});

test('the same wording in another section is a separate step', () => {
  expect(calculateChecklistProgress([...STEPS, 'During: Pack a bag.'], CHECKED_KEYS).checkedCount).toBe(1);
});

test('toggling a checked step unchecks it', () => {
  expect(toggleStepKey(STEPS, CHECKED_KEYS, 'Before: Pack a bag.')).toEqual([]);
});
