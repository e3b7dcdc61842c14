import type { Page } from '@playwright/test';

import { GUIDANCE_LIMITS } from '@domain/guidance/input';
import { PLACE_LIMITS } from '@domain/places/input';
import { createTestOperator, type TestCommunity } from '@test/server/fixtures';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openAsFollower, relaunchOffline } from './support/resident';

function openTopic(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

async function createDefibrillator({ admin, path }: TestCommunity, name: string, lat: number, status?: string) {
  const place = { name, category: 'defibrillator', lat, lng: -3.07 };
  const response = await admin.client.post(`${path}/places`).send(place).expect(201);
  if (status) await admin.client.put(`${path}/places/${response.body.id}/status`).send({ status }).expect(200);
}

test('Acceptance check 6: after an offline relaunch, Flooding shows its steps, the banner and the sync time', async ({
  page,
  village,
}) => {
  await openAsFollower(page, [village.community], '/prepare');
  await relaunchOffline(page, village.community);
  await openTopic(page, 'Flooding');

  const screen = page.getByRole('main');
  await expect(screen.getByRole('heading', { level: 3 })).toHaveText([
    'Danger: read first',
    'Before',
    'During',
    'After',
  ]);
  await expect(screen.getByRole('checkbox', { name: 'Move people and pets somewhere safe.' })).toBeVisible();
  await expect(screen.getByText(/^Offline – showing information from \w{3} \d+ \w{3}, [\d:]+[ap]m$/)).toBeVisible();
  await expect(screen.getByText('Available offline')).toBeVisible();
  await expect(screen.getByText(/^Synced (today|yesterday) at/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(screen.getByText(/^Offline/)).toBeHidden();
});

test('ticks survive a reorder and a relaunch, but not a rewording or a reset', async ({ page, village }) => {
  const input = { kind: 'other', title: 'Landslip', steps: ['Pack a bag.', 'Move the car.', 'Tell a neighbour.'] };
  const { body: topic } = await village.admin.client.post(`${village.path}/guidance`).send(input).expect(201);
  await openAsFollower(page, [village.community], `/prepare/${topic.id}`);
  await page.getByRole('checkbox', { name: 'Pack a bag.' }).click();
  await page.getByRole('checkbox', { name: 'Move the car.' }).press('Space');
  await expect(page.getByRole('main').getByText('2 of 3 done')).toBeVisible();

  const steps = ['Tell a neighbour.', 'Move the car uphill.', 'Pack a bag.'];
  await village.admin.client
    .put(`${village.path}/guidance/${topic.id}`)
    .send({ ...topic, steps })
    .expect(200);
  await page.reload();
  await expect(page.getByRole('checkbox')).toHaveText(steps);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Pack a bag.']);

  await page.getByRole('button', { name: 'Reset checklist' }).click();
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'Reset', exact: true }).click();
  await expect(page.getByRole('main').getByText('0 of 3 done')).toBeVisible();
});

test('Prepare, a topic and the household plan are accessible with the longest text', async ({ page, village }) => {
  const title = 'Landslip '.padEnd(GUIDANCE_LIMITS.title, 'W');
  const steps = ['Danger: Call 0800 111 999. ', 'Before: Call 105. ', 'During: '].map((step) =>
    step.padEnd(GUIDANCE_LIMITS.step, 'W')
  );
  await village.admin.client.post(`${village.path}/guidance`).send({ kind: 'other', title, steps }).expect(201);
  await openAsFollower(page, [village.community], '/prepare');
  await relaunchOffline(page, village.community);
  await expect(page.getByText(title)).toBeVisible();
  await expectAccessibleScreen(page);

  await openTopic(page, 'Landslip');
  await page.getByRole('checkbox').first().click();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Household plan' }).click();
  await page.getByLabel('Contact’s phone number').fill('01632 960123');
  await expectAccessibleScreen(page);
});

test('a follower of a deleted community is told, and keeps its guidance', async ({ page, server, village }) => {
  await openAsFollower(page, [village.community], '/prepare');
  await openTopic(page, 'Flooding');
  const operator = await createTestOperator(server);
  await operator.client.delete(village.path).expect(204);
  await page.reload();

  await expect(page.getByRole('main').getByText('This community is no longer available')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Call your insurer.' })).toBeVisible();
});

test('Emergency help works offline with no community followed, for each nation', async ({ page, context }) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await context.setOffline(true);
  await page.goto('/emergency');

  await expect(page.getByRole('button', { name: 'Call 999', exact: true })).toBeInViewport();
  await expect(page.getByText('If you are alone, do not leave: stay and do CPR.')).toBeVisible();
  await expect(page.getByRole('link', { name: '999' })).toHaveAttribute('href', 'tel:999');
  await page.getByRole('radio', { name: 'Northern Ireland' }).click();
  await expect(page.getByRole('button', { name: /03457 643 643/ })).toBeVisible();
  await expectAccessibleScreen(page);
});

test('the nearest defibrillators are those in service, and say where distance is measured from', async ({
  page,
  context,
  village,
}) => {
  await createDefibrillator(village, 'Broken unit', 57.2, 'out_of_service');
  await createDefibrillator(village, 'Locked unit', 57.2, 'closed');
  await createDefibrillator(village, 'Shop unit '.padEnd(PLACE_LIMITS.name, 'W'), 57.201);
  await createDefibrillator(village, 'Farm unit', 57.25);
  await openAsFollower(page, [village.community], '/emergency');
  await page.getByRole('radio', { name: 'Defibrillators' }).click();

  const rows = page.getByRole('main').getByRole('button', { name: /\bunit\b/ });
  await expect(rows).toHaveText([/^Shop unit/, /^Farm unit/]);
  await expect(page.getByText('from the centre of Test Village, not from you')).toBeVisible();
  await expectAccessibleScreen(page);

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 57.249, longitude: -3.07 });
  await page.getByRole('button', { name: 'Measure from where I am' }).click();
  await expect(rows).toHaveText([/^Farm unit/, /^Shop unit/]);
  await expect(page.getByText('from where you are')).toBeVisible();
});
