import type { Page } from '@playwright/test';

import { CONTACT_LIMITS } from '@domain/contacts/input';
import { GUIDANCE_LIMITS } from '@domain/guidance/input';
import { getStarterGuidance } from '@domain/guidance/starter-guidance';
import { PLACE_LIMITS } from '@domain/places/input';
import { PLACE_CATEGORIES } from '@domain/places/schema';
import { type EmergencySheetContent, renderEmergencySheet } from '@domain/print/emergency-sheet';
import { buildCommunity, buildContact, buildGuidanceTopic, buildPlace, buildTimestamp } from '@test/builders/content';

import { expect, test } from './support/fixtures';
import { openAsFollower, relaunchOffline } from './support/resident';

const MARKUP = '</title><u>"A" &amp; B</u>';

async function countPdfPages(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type\s*\/Page\b/g).length;
}

function showSheet(page: Page, content: Partial<EmergencySheetContent>) {
  const defaults = {
    community: buildCommunity(),
    syncedAt: buildTimestamp(),
    publicPageUrl: 'https://bellcote.test/c/a',
  };
  return page.setContent(String(renderEmergencySheet({ ...defaults, ...content })));
}

/** Far more than fits. Every field repeats `text`, to lengths that range up to the field's limit. */
function buildOversizedContent(text: string): Partial<EmergencySheetContent> {
  const indexes = Array.from({ length: 100 }, (_, index) => index);
  const fillText = (limit: number, index: number) => ''.padEnd(Math.ceil(limit / (1 + (index % 7))), text);
  return {
    community: buildCommunity({ name: fillText(80, 0) }),
    contacts: indexes.map((index) =>
      buildContact({ name: fillText(CONTACT_LIMITS.name, index), phone: '+44 (0) 1632 - 960 - 123' })
    ),
    places: indexes.map((index) =>
      buildPlace({
        category: PLACE_CATEGORIES[index % PLACE_CATEGORIES.length],
        name: fillText(PLACE_LIMITS.name, index),
        accessNotes: fillText(PLACE_LIMITS.accessNotes, index),
      })
    ),
    guidance: indexes.map((index) =>
      buildGuidanceTopic({
        title: fillText(GUIDANCE_LIMITS.title, index),
        steps: Array.from({ length: GUIDANCE_LIMITS.stepCount }, () => fillText(GUIDANCE_LIMITS.step, index)),
      })
    ),
  };
}

const SHEET_CONTENTS: Record<string, Partial<EmergencySheetContent>> = {
  'no content': {},
  'starter guidance': { guidance: getStarterGuidance('england').map((topic) => buildGuidanceTopic(topic)) },
  'too much ordinary text': buildOversizedContent('Meet at the village hall when the river is high. '),
  'too much text in capitals': buildOversizedContent('WARM ROOM OPEN NOW '),
  'too much narrow text': buildOversizedContent('little hill fills '),
  'unbroken words': buildOversizedContent('W'),
};

test('the emergency sheet is two sides of A4 with nothing clipped, whatever the content', async ({ page }) => {
  for (const [name, content] of Object.entries(SHEET_CONTENTS)) {
    await showSheet(page, content);
    const overflows = await page
      .locator('.side, .column')
      .evaluateAll((boxes) =>
        boxes.map((box) => box.scrollHeight - box.clientHeight).filter((overflow) => overflow > 0)
      );
    expect.soft(overflows, name).toEqual([]);
    expect.soft(await countPdfPages(page), name).toBe(2);
  }
});

test('markup in any field of the emergency sheet prints as text', async ({ page }) => {
  await showSheet(page, {
    community: buildCommunity({ name: MARKUP }),
    contacts: [buildContact({ name: MARKUP, phone: MARKUP })],
    places: [buildPlace({ name: MARKUP, accessNotes: MARKUP, openingHours: MARKUP })],
    guidance: [buildGuidanceTopic({ title: MARKUP, steps: [`Danger: ${MARKUP}`, MARKUP] })],
  });
  await expect(page.locator('u')).toHaveCount(0);
  // The community's name is on both sides.
  expect((await page.locator('body').textContent()).split(MARKUP).length - 1).toBe(10);
});

test('the emergency sheet and the saved household plan print after an offline relaunch', async ({ page, village }) => {
  await openAsFollower(page, [village.community], '/prepare/household-plan');
  await page.getByLabel('Fuse box').fill(MARKUP);
  await relaunchOffline(page, village.community);

  const printFrame = page.locator('#print-frame');
  await page.getByRole('button', { name: 'Print plan' }).click();
  await expect(printFrame.contentFrame().locator('body')).toContainText(MARKUP);
  const planHtml = await printFrame.getAttribute('srcdoc');

  await page.goto('/prepare');
  await page.getByRole('button', { name: 'Print emergency sheet' }).click();
  await expect(printFrame.contentFrame().locator('body')).toContainText('Never go into floodwater');

  await page.goto('about:blank');
  await page.setContent(planHtml);
  expect(await countPdfPages(page)).toBe(1);
});
