import type { Locator, Page } from '@playwright/test';

import type { TestCommunity } from '@test/server/fixtures';
import { publishItem } from '@test/server/publish-item';

import { expect, test } from './support/fixtures';
import { openAsFollower } from './support/resident';

// Far more rows than a browser mounts before the list is scrolled.
const NAMES = Array.from({ length: 60 }, (_, index) => `Volunteer ${index + 10}`);
const NAME_ONLY_FIELDS = { phone: null, web: null, description: null };

async function openLongContactList(page: Page, village: TestCommunity, fields = {}) {
  for (const name of NAMES) await publishItem(village, 'contacts', { name, ...fields });
  await openAsFollower(page, [village.community], '/contacts');
  await expect(getContactHeading(page, NAMES[0])).toBeVisible();
}

/** Returns the last card. */
async function openLongNewsList(page: Page, village: TestCommunity) {
  for (const title of NAMES.slice(0, 40)) await publishItem(village, 'news', { title });
  await openAsFollower(page, [village.community], '/news');
  const oldestCard = page.getByRole('button', { name: NAMES[0] });
  await expect(oldestCard).toBeAttached();
  return oldestCard;
}

async function openPlaceList(page: Page, village: TestCommunity) {
  await openAsFollower(page, [village.community], '/map');
  await page.getByRole('button', { name: 'List', exact: true }).click();
}

function getContactHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

async function scrollUntilMounted(page: Page, row: Locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [50] });
}

test('scrolling a long list reaches every row, in order', async ({ page, village }) => {
  await openLongContactList(page, village);
  await expect(getContactHeading(page, NAMES.at(-1))).not.toBeAttached();

  await scrollUntilMounted(page, getContactHeading(page, NAMES.at(-1)));

  await expect(getContactHeading(page, 'Volunteer')).toHaveText(NAMES);
});

test('returning to the search field unmounts the distant rows', async ({ page, village }) => {
  await openLongContactList(page, village);
  await scrollUntilMounted(page, getContactHeading(page, NAMES.at(-1)));

  await page.getByRole('searchbox').click();

  await expect(getContactHeading(page, NAMES.at(-1))).not.toBeAttached();
});

test('a long list can be scrolled to its end a second time', async ({ page, village }) => {
  await openLongContactList(page, village);
  await scrollUntilMounted(page, getContactHeading(page, NAMES.at(-1)));
  await page.getByRole('searchbox').click();
  await getContactHeading(page, NAMES.at(-1)).waitFor({ state: 'detached' });

  await scrollUntilMounted(page, getContactHeading(page, NAMES.at(-1)));

  await expect(getContactHeading(page, 'Volunteer')).toHaveText(NAMES);
});

test('scrolling near the start of a list unmounts no row', async ({ page, village }) => {
  await openLongContactList(page, village, NAME_ONLY_FIELDS);
  const removedNodes = await page.evaluateHandle(() => {
    const nodes = [];
    const observer = new MutationObserver((records) =>
      nodes.push(...records.flatMap((record) => [...record.removedNodes]))
    );
    observer.observe(document.querySelector('.isolate'), { childList: true });
    return nodes;
  });

  await page.mouse.move(200, 400);
  for (let stepIndex = 0; stepIndex < 8; stepIndex += 1) await page.mouse.wheel(0, 12);

  expect(await removedNodes.evaluate((nodes) => nodes.length)).toBe(0);
});

test('a distant row keeps the focus when the list returns to its start', async ({ page, village }) => {
  await openLongContactList(page, village);
  const lastButton = page.getByLabel(`Call ${NAMES.at(-1)} `);
  await scrollUntilMounted(page, lastButton);

  await lastButton.press('Home');
  await expect(page.getByRole('searchbox')).toBeInViewport({ ratio: 1 });

  await expect(lastButton).toBeFocused();
});

test('the Tab key reaches a control beyond a long run of rows that have none', async ({ page, village }) => {
  await openLongContactList(page, village, NAME_ONLY_FIELDS);

  await page.getByRole('radio', { name: 'National numbers' }).press('Tab');

  await expect(page.getByLabel('Call Emergency services on 999')).toBeFocused();
});

test('the End key reaches the last row of a list that has a filter', async ({ page, village }) => {
  await openLongContactList(page, village);

  await page.getByLabel(`Call ${NAMES[0]} `).press('End');

  await expect(page.getByLabel('Call Samaritans')).toBeInViewport();
});

test('a shorter window keeps the rows that were scrolled to', async ({ page, village }) => {
  await openLongContactList(page, village);
  await scrollUntilMounted(page, getContactHeading(page, NAMES.at(-1)));
  const lastButton = page.getByLabel(`Call ${NAMES.at(-1)} `);
  await lastButton.focus();

  await page.setViewportSize({ width: 390, height: 400 });
  await page.evaluate(() => new Promise(requestAnimationFrame));

  await expect(lastButton).toBeFocused();
});

test('the Tab key visits the rows of a long list in order', async ({ page, village }) => {
  await openLongContactList(page, village);
  await page.getByRole('radio', { name: 'National numbers' }).focus();

  for (const name of NAMES) {
    await page.keyboard.press('Tab');
    await expect(page.getByLabel(`Call ${name} `)).toBeFocused();
  }
});

test('a search finds a row that was not mounted', async ({ page, village }) => {
  await openLongContactList(page, village);

  await page.getByRole('searchbox').fill(NAMES.at(-1));

  await expect(getContactHeading(page, NAMES.at(-1))).toBeInViewport();
});

test('every match of a search can be scrolled to', async ({ page, village }) => {
  await openLongContactList(page, village);

  await page.getByRole('searchbox').pressSequentially('volunteer');
  await scrollUntilMounted(page, getContactHeading(page, NAMES.at(-1)));

  await expect(getContactHeading(page, 'Volunteer')).toHaveText(NAMES);
});

test('the End key reaches the last row of a paged list', async ({ page, village }) => {
  const oldestCard = await openLongNewsList(page, village);

  await page.getByRole('button', { name: 'Volunteer' }).first().press('End');

  await expect(oldestCard).toBeInViewport();
});

test('Back returns to the same position in a long list', async ({ page, village }) => {
  const oldestCard = await openLongNewsList(page, village);
  await oldestCard.click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(oldestCard).toBeInViewport();
});

test('Back returns to the same position in a list that has a filter', async ({ page, village }) => {
  for (const title of NAMES) await publishItem(village, 'events', { title });
  await openAsFollower(page, [village.community], '/events');
  const lastCard = page.getByRole('button', { name: 'Volunteer' }).nth(NAMES.length - 1);
  await scrollUntilMounted(page, lastCard);
  await lastCard.click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(lastCard).toBeInViewport();
});

test('a category shows only its own rows, and every one can be scrolled to', async ({ page, village }) => {
  await publishItem(village, 'places', { name: 'Volunteer base', category: 'other' });
  for (const name of NAMES) await publishItem(village, 'places', { name, category: 'shelter' });
  await openPlaceList(page, village);
  const rows = page.getByRole('button', { name: 'Volunteer' });

  await page.getByRole('radio', { name: /^Shelters/ }).click();
  await scrollUntilMounted(page, rows.nth(NAMES.length - 1));

  await expect(rows).toHaveCount(NAMES.length);
  await expect(page.getByRole('button', { name: 'Volunteer base' })).toBeHidden();
});

test('a category shows rows that were created before it was chosen', async ({ page, village }) => {
  await publishItem(village, 'places', { name: 'Volunteer base', category: 'shelter' });
  await openPlaceList(page, village);
  const hiddenRow = await page.locator('.dom-panel-hidden button').elementHandle();

  await page.getByRole('radio', { name: /^Shelters/ }).click();

  expect(await hiddenRow.isVisible()).toBe(true);
});

test('Tab on the last visible row mounts the rest, despite the hidden rows after it', async ({ page, village }) => {
  for (const name of NAMES) await publishItem(village, 'places', { name, category: 'shelter' });
  await openPlaceList(page, village);
  const rows = page.getByRole('button', { name: 'Volunteer' });
  await page.locator('.dom-panel-hidden button').first().waitFor({ state: 'attached' });

  // Retried, because the list may mount its lookahead between the focus and the key.
  await expect(async () => {
    await rows.last().evaluate((row) => row.focus({ preventScroll: true }));
    await page.keyboard.press('Tab');
    expect(await rows.count()).toBe(NAMES.length);
  }).toPass();
});

test('a new filter shows the start of a scrolled list', async ({ page, village }) => {
  for (const name of NAMES) await publishItem(village, 'places', { name, category: 'shelter' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAsFollower(page, [village.community], '/map');
  const rows = page.getByRole('button', { name: /^Volunteer.*Shelter$/ });
  // The first scroll mounts the later row.
  await rows.nth(12).scrollIntoViewIfNeeded();
  await rows.nth(20).scrollIntoViewIfNeeded();

  await page.getByRole('radio', { name: /^Shelters/ }).click();

  await expect(rows.first()).toBeInViewport({ ratio: 1 });
});
