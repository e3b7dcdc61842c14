import type { Page } from '@playwright/test';

import { VALID_INPUTS } from '@test/server/inputs';

import { expect, test } from './support/fixtures';
import { openAsFollower } from './support/resident';

const NEW_TOPIC = { ...VALID_INPUTS.guidance, steps: Array.from({ length: 10 }, () => 'Move uphill. '.repeat(30)) };

/** Uses up the browser's real localStorage quota, once the first sync has stored the news. */
async function fillLocalStorage(page: Page) {
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('cache/news/')));
  await page.evaluate(() => {
    let padding = '';
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('padding', padding + 'x'.repeat(length));
        padding += 'x'.repeat(length);
      } catch {
        // Over the quota, so the next iteration tries half as much.
      }
    }
  });
}

/** Unlike `relaunchOffline`, does not wait for every list, since some may have been evicted. */
async function reloadOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
  await page.reload();
}

test('with storage full, old news gives way to new guidance', async ({ page, village }) => {
  const { client } = village.admin;
  for (let index = 0; index < 8; index += 1) {
    const bodyHtml = `<p>${'Hall news. '.repeat(500)}</p>`;
    await client
      .post(`${village.path}/news`)
      .send({ ...VALID_INPUTS.news, bodyHtml })
      .expect(201);
  }
  await openAsFollower(page, [village.community], '/prepare');
  await fillLocalStorage(page);
  await client.post(`${village.path}/guidance`).send(NEW_TOPIC).expect(201);
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByRole('button', { name: NEW_TOPIC.title })).toBeVisible();

  await reloadOffline(page);
  await expect(page.getByRole('button', { name: NEW_TOPIC.title })).toContainText('Available offline');
});

test('guidance that cannot be stored loses its badge, and the saved copy survives', async ({ page, village }) => {
  await openAsFollower(page, [village.community], '/prepare');
  await fillLocalStorage(page);
  await village.admin.client.post(`${village.path}/guidance`).send(NEW_TOPIC).expect(201);
  await page.getByRole('button', { name: 'Refresh' }).click();

  await expect(page.getByText('Storage on this device is full')).toBeVisible();
  await expect(page.getByRole('button', { name: NEW_TOPIC.title })).toContainText('Not saved');

  await reloadOffline(page);
  await expect(page.getByRole('button', { name: /^Flooding/ })).toContainText('Available offline');
});

test('two tabs share ticks without overwriting each other', async ({ page, context, village }) => {
  await openAsFollower(page, [village.community], '/prepare');
  await page.getByRole('button', { name: /^Flooding/ }).click();
  await page.getByRole('checkbox').nth(0).click();
  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  await secondPage.getByRole('checkbox').nth(1).click();

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await page.getByRole('checkbox').nth(2).click();
  await expect(secondPage.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('a tab removes its content when another tab removes the follow', async ({ page, context, village }) => {
  await openAsFollower(page, [village.community], '/prepare');
  await page.getByRole('button', { name: /^Flooding/ }).click();
  const secondPage = await context.newPage();
  await secondPage.goto('/health');
  await secondPage.evaluate((id) => localStorage.removeItem(`bellcote\\follow/${id}`), village.community.id);

  await expect(page.getByRole('heading', { name: 'Follow a community first' })).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('cache')))).toEqual([]);
});

test('a Follow requests persistent storage, and reaches another open tab with its content', async ({
  page,
  context,
  village,
}) => {
  await page.goto('/prepare/unknown');
  await expect(page.getByText('Follow a community first')).toBeVisible();

  const secondPage = await context.newPage();
  await secondPage.goto(`/join/${village.community.slug}`);
  const persistCalls = await secondPage.evaluateHandle(() => {
    const calls: string[] = [];
    navigator.storage.persist = async () => calls.push('persist') > 0;
    return calls;
  });
  await secondPage.getByRole('button', { name: /^Follow/ }).click();

  await expect(page.getByText('We can’t find that guidance')).toBeVisible();
  expect(await persistCalls.jsonValue()).toEqual(['persist']);
});
