import { randomUUID } from 'node:crypto';

import { createPlainImage } from '@test/server/images';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openAsFollower, relaunchOffline } from './support/resident';

const LONGEST_TITLE = 'Llanfairpwllgwyngyll hall reopens '.repeat(4).slice(0, 120);
const BODY_HTML = `<h2>Opening times</h2><p>See <a href="https://example.org/hall">the timetable</a>.</p>
  <table><tr><th>Day</th><th>Hours</th></tr><tr><td>Wednesday</td><td>10 to 4</td></tr></table>`;

test('a resident reads and shares news, then reads it offline with its picture', async ({
  page,
  context,
  server,
  village,
}) => {
  const image = await createPlainImage(160, 90).png().toBuffer();
  const upload = await village.admin.client.post(`${village.path}/media`).attach('file', image, 'hall.png');
  const picture = { imageUrl: upload.body.url, imageDescription: 'The new roof' };
  const item = await publishItem(village, 'news', { ...picture, title: LONGEST_TITLE, bodyHtml: BODY_HTML });
  await openAsFollower(page, [village.community], '/news');
  await expect(page.getByRole('button', { name: LONGEST_TITLE })).toBeVisible();

  await publishItem(village, 'news', { title: 'Grit bins refilled' });
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByRole('button', { name: 'Grit bins refilled' })).toBeVisible();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: LONGEST_TITLE }).click();
  await expect(page.getByRole('heading', { name: 'Opening times' })).toBeVisible();
  await expectAccessibleScreen(page);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: 'Share this news' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${LONGEST_TITLE}\n${server.url}/c/testvillage/news/${item.id}`);

  await relaunchOffline(page, village.community);
  await expect(page.getByRole('status').filter({ hasText: 'Offline – showing information from' })).toBeVisible();
  await expect(page.getByRole('cell', { name: 'Wednesday' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'The new roof' })).toHaveJSProperty('naturalWidth', 160);
});

test('a link in the body opens in a new tab', async ({ page, context, server, village }) => {
  const url = `${server.url}/c/testvillage`;
  const item = await publishItem(village, 'news', { bodyHtml: `<p><a href="${url}">Our page</a></p>` });
  await openAsFollower(page, [village.community], `/news/${item.id}`);

  const newPage = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Our page' }).click();
  await expect(await newPage).toHaveURL(url);
});

test('older news needs a connection, and opens although it is not cached', async ({ page, context, village }) => {
  await publishItem(village, 'news', { title: 'The first notice', bodyHtml: '<h2>Welcome</h2>' });
  for (let index = 0; index < 50; index++) await publishItem(village, 'news');
  await openAsFollower(page, [village.community], '/news');
  await expect(page.getByRole('button', { name: 'Show older news' })).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Show older news' }).click();
  await expect(page.getByRole('alert')).toContainText('Older news is not saved on this device');

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
  await page.getByRole('button', { name: 'Show older news' }).click();
  await expect(page.getByText('That is all the news.')).toBeVisible();
  await page.getByRole('button', { name: 'The first notice' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});

test('an unknown item leads back to the list', async ({ page, village }) => {
  await openAsFollower(page, [village.community], `/news/${randomUUID()}`);
  await page.getByRole('button', { name: 'See all news' }).click();
  await expect(page.getByRole('heading', { name: 'No news yet' })).toBeVisible();
});
