import { CONTENT_KINDS } from '@domain/sync/content-kinds';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the overview takes one request and leads to guidance', async ({ page, server, village }) => {
    for (const kind of CONTENT_KINDS) await publishItem(village, kind);
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    await page.goto('/c/testvillage');
    await expect(page.getByRole('heading', { name: 'Bridge closed' })).toBeVisible();
    expect(requestedUrls).toEqual([`${server.url}/c/testvillage`]);

    await page.getByRole('link', { name: 'River levels' }).click();
    await expect(page.getByRole('listitem')).toHaveText('Move to higher ground.');
  });
});

test('a visitor goes on to follow in the web app', async ({ page, village }) => {
  await page.goto(`/c/${village.community.slug}`);
  await page.getByRole('link', { name: 'Follow in this browser' }).click();
  await expect(page.getByRole('button', { name: 'Follow' })).toBeVisible();
});

test('every type of page is accessible', async ({ page, village }) => {
  const paths = ['', '/places', '/unknown'];
  await publishItem(village, 'places', { name: 'W'.repeat(160) });
  await publishItem(village, 'contacts', { name: 'W'.repeat(160), web: 'example.org' });
  for (const kind of ['news', 'events', 'alerts', 'guidance'] as const) {
    const item = await publishItem(village, kind, { title: 'W'.repeat(kind === 'alerts' ? 60 : 120) });
    paths.push(`/${kind}/${item.id}`);
  }

  for (const path of paths) {
    await page.goto(`/c/testvillage${path}`);
    await expectAccessibleScreen(page);
  }
});
