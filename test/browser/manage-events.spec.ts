import { EVENT_LIMITS } from '@domain/events/input';
import { PLACE_LIMITS } from '@domain/places/input';
import { listManagedItems } from '@test/server/list-managed-items';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { fillFields, getButton, getTextbox, openAsEditor, submitForm } from './support/manage-content';

test('Acceptance check 7: an end before the start blocks the save, with a message under the end field', async ({
  page,
  village,
}) => {
  await openAsEditor(page, village, 'events');
  await getButton(page, 'Create event').click();
  await fillFields(page, { Title: 'Quiz night', 'Start time': '19:00', 'End time': '18:00' });

  await getButton(page, 'Publish').click();

  const endError = page.getByRole('group', { name: 'Ends' }).getByRole('alert');
  await expect(endError).toHaveText('The end must be after the start');
  await expect(getTextbox(page, 'End date')).toBeFocused();
  expect(await listManagedItems(village, 'events')).toEqual([]);

  await fillFields(page, { 'Start time': '17:00' });
  await expect(endError).toBeHidden();
});

test('a first-Tuesday series at a place keeps the community’s local time across a clock change', async ({
  page,
  village,
}) => {
  const place = await publishItem(village, 'places', { name: 'Hall '.padEnd(PLACE_LIMITS.name, 'W') });
  await openAsEditor(page, village, 'events/new');
  await fillFields(page, {
    Title: 'Council '.padEnd(EVENT_LIMITS.title, 'W'),
    'Start date': '2090-03-07',
    'Start time': '19:30',
  });
  await page.getByRole('radio', { name: 'First Tuesday of the month' }).click();
  await fillFields(page, { 'Repeat until': '2090-04-30' });
  await expect(page.getByText('This makes 2 dates. The last is 4 April 2090.')).toBeVisible();
  await getButton(page, 'Choose a place').click();
  await expect(page.getByText(place.name)).toBeVisible();
  await expectAccessibleScreen(page);
  await page.getByText(place.name).click();
  await expectAccessibleScreen(page);

  await submitForm(page, 'Publish');

  await expect(page.getByText('Tue 4 Apr, 7:30pm to 9:30pm')).toBeVisible();
  await expectAccessibleScreen(page);
  expect(await listManagedItems(village, 'events')).toMatchObject([
    { startsAt: '2090-03-07T19:30:00.000Z', placeId: place.id },
    { startsAt: '2090-04-04T18:30:00.000Z', placeId: place.id },
  ]);
});

test.describe('the second date of a series', () => {
  test.beforeEach(async ({ page, village }) => {
    await publishItem(village, 'events', { recurrence: { frequency: 'weekly', until: '2090-03-21' } });
    const [, secondEvent] = await listManagedItems(village, 'events');
    await openAsEditor(page, village, `events/${secondEvent.id}`);
  });

  test('can be cancelled alone', async ({ page, village }) => {
    await getButton(page, 'Cancel event').click();
    await submitForm(page, 'This date only');

    const events = await listManagedItems(village, 'events');
    expect(events.map(({ status }) => status)).toEqual(['published', 'cancelled', 'published']);
  });

  test('can be changed with the later dates', async ({ page, village }) => {
    await fillFields(page, { 'Start time': '14:00' });
    await getButton(page, 'Save').click();
    await submitForm(page, 'This and all later dates');

    const events = await listManagedItems(village, 'events');
    expect(events.map(({ startsAt }) => new Date(startsAt).getUTCHours())).toEqual([10, 14, 14]);
  });

  test('can be deleted with the later dates', async ({ page, village }) => {
    await getButton(page, 'Delete').click();
    await submitForm(page, 'This and all later dates');

    expect(await listManagedItems(village, 'events')).toMatchObject([{ startsAt: '2090-03-07T10:00:00.000Z' }]);
  });
});

test('an all-day event that has ended is listed under Past', async ({ page, village }) => {
  await openAsEditor(page, village, 'events/new');
  await page.getByRole('switch', { name: 'All day' }).click();
  await fillFields(page, { Title: 'Gala', 'Start date': '2020-06-06' });
  await submitForm(page, 'Publish');
  await expect(page.getByText('No upcoming events yet')).toBeVisible();

  await page.getByRole('radio', { name: 'Past' }).click();

  await expect(page.getByText('Sat 6 Jun, all day')).toBeVisible();
});

test('Past lists no upcoming event while it loads', async ({ page, village }) => {
  const { title } = await publishItem(village, 'events');
  await openAsEditor(page, village, 'events');
  await expect(page.getByText(title)).toBeVisible();
  await page.route(/period=past/, () => undefined);

  await page.getByRole('radio', { name: 'Past' }).check();

  expect(await page.getByText(title).count()).toBe(0);
});
