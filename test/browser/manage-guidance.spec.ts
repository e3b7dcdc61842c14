import { GUIDANCE_LIMITS } from '@domain/guidance/input';
import { listManagedItems } from '@test/server/list-managed-items';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { fillFields, getButton, getTextbox, openAsEditor, submitForm } from './support/manage-content';

test('steps are added, moved, removed and given another section', async ({ page, village }) => {
  const steps = ['Before: Pack', 'After: Clean', 'Before: Plan', 'Before: Charge', 'During: Climb'];
  const topic = await publishItem(village, 'guidance', { steps });
  await openAsEditor(page, village, `guidance/${topic.id}`);

  await getButton(page, 'Move Before, step 1 down').press('Enter');
  await expect(getButton(page, 'Move Before, step 2 down')).toBeFocused();
  await getButton(page, 'Remove or change section: Before, step 3').click();
  await getButton(page, 'Move to “During”').click();
  await getButton(page, 'Remove or change section: After, step 1').click();
  await getButton(page, 'Remove this step').click();
  await getButton(page, 'Add a step to Danger').click();
  await expect(getTextbox(page, 'Danger, step 1')).toBeFocused();
  await page.keyboard.type('Never wade');
  await expectAccessibleScreen(page);
  await submitForm(page, 'Save');

  expect((await listManagedItems(village, 'guidance')).at(-1).steps).toEqual([
    'Danger: Never wade',
    'Before: Plan',
    'Before: Pack',
    'During: Climb',
    'During: Charge',
  ]);
});

test('a missing or empty step is reported until it is written', async ({ page, village }) => {
  await openAsEditor(page, village, 'guidance/new');
  await fillFields(page, { Title: 'Landslips' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Add at least one step')).toBeVisible();

  await getButton(page, 'Add a step to Before').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Write this step or remove it')).toBeVisible();
  await expect(getTextbox(page, 'Before, step 1')).toBeFocused();
  await page.keyboard.type('Pack');

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a full topic refuses another step', async ({ page, village }) => {
  const steps = Array.from({ length: GUIDANCE_LIMITS.stepCount }, (_, index) => `Step ${index}`);
  const topic = await publishItem(village, 'guidance', { steps });
  await openAsEditor(page, village, `guidance/${topic.id}`);

  await getButton(page, 'Add a step to After').click();

  await expect(page.getByText('A topic holds 30 steps.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: ', step ' })).toHaveCount(GUIDANCE_LIMITS.stepCount);
});

test('a topic moves to the top', async ({ page, village }) => {
  const [first, second, third, ...others] = (await listManagedItems(village, 'guidance')).map(({ title }) => title);
  await openAsEditor(page, village, 'guidance');
  await expect(page.getByText(third)).toBeVisible();
  await expectAccessibleScreen(page);

  await getButton(page, 'Change order').click();
  await getButton(page, `Move ${third} to the top`).click();

  await expect(page.getByText('Moved to number 1')).toBeVisible();
  const topics = await listManagedItems(village, 'guidance');
  expect(topics.map(({ title }) => title)).toEqual([third, first, second, ...others]);
});

test('Ctrl+Enter saves from within a step', async ({ page, village }) => {
  const [topic] = await listManagedItems(village, 'guidance');
  await openAsEditor(page, village, `guidance/${topic.id}`);
  await fillFields(page, { 'During, step 1': 'Go to the hall.' });

  await page.keyboard.press('Control+Enter');

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const [savedTopic] = await listManagedItems(village, 'guidance');
  expect(savedTopic.steps).toContain('During: Go to the hall.');
});
