import { readFile } from 'node:fs/promises';

import ICAL from 'ical.js';

import { DAY_MS, HOUR_MS } from '@domain/common/durations';
import { buildTimestamp } from '@test/builders/content';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openAsFollower, relaunchOffline } from './support/resident';

const LONGEST_TITLE = 'Llanfairpwllgwyngyll winter dance '.repeat(4).slice(0, 120);

test('the list labels events and filters them by keyboard', async ({ page, village }) => {
  await publishItem(village, 'events', {
    title: 'Art week',
    startsAt: buildTimestamp(-2 * DAY_MS),
    endsAt: buildTimestamp(DAY_MS),
  });
  await publishItem(village, 'events', {
    title: 'Walk',
    startsAt: buildTimestamp(-2 * HOUR_MS),
    endsAt: buildTimestamp(-HOUR_MS),
  });
  await publishItem(village, 'events', { title: LONGEST_TITLE, category: 'meeting', status: 'cancelled' });
  await openAsFollower(page, [village.community], '/events');
  const cancelledCard = page.getByRole('button', { name: LONGEST_TITLE });

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Art week' })).toContainText('On now');
  await expect(page.getByRole('button', { name: 'Walk' })).toContainText('Ended');
  await expect(cancelledCard).toContainText('Cancelled');
  await expect(cancelledCard.getByText(LONGEST_TITLE)).toHaveCSS('text-decoration-line', 'line-through');
  await expectAccessibleScreen(page);

  await page.getByRole('radio', { name: 'Meetings (1)' }).press('Space');
  await expect(page.getByRole('button', { name: 'Art week' })).toBeHidden();
  await cancelledCard.click();
  await expect(page.getByText('This event is not going ahead.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add to calendar' })).toBeHidden();
});

test('offline, a resident adds an event to their calendar and opens its place', async ({ page, village }) => {
  const place = await publishItem(village, 'places');
  const event = await publishItem(village, 'events', {
    title: LONGEST_TITLE,
    placeId: place.id,
    organiser: 'The Guild',
  });
  await openAsFollower(page, [village.community], '/news');
  await relaunchOffline(page, village.community);

  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByRole('button', { name: '10am to 12 noon' }).click();
  await expect(page.getByText('The Guild')).toBeVisible();
  await expectAccessibleScreen(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  const calendar = ICAL.Component.fromString(await readFile(await (await download).path(), 'utf8'));
  const entry = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  expect([entry.summary, entry.location]).toEqual([LONGEST_TITLE, 'Village hall']);
  expect(entry.startDate.toJSDate().toISOString()).toBe(event.startsAt);

  await page.getByRole('button', { name: 'Show on the map' }).click();
  await expect(page).toHaveURL(`/map?place=${place.id}`);
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a failed first load can be retried', async ({ page, village }) => {
  await page.context().route('**/communities/*/events', (route) => route.abort());
  await openAsFollower(page, [village.community], '/events');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

  await page.context().unrouteAll();
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByRole('heading', { name: 'No upcoming events yet' })).toBeVisible();
});
