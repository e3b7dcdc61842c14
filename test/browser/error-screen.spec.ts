import { VALID_INPUTS } from '@test/server/inputs';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openAsFollower } from './support/resident';

// An alert card formats its expiry while rendering.
const BREAK_DATE_FORMATTING = `{
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  window.restoreDateFormatting = () => { Intl.DateTimeFormat.prototype.formatToParts = formatToParts; };
  Intl.DateTimeFormat.prototype.formatToParts = () => { throw new Error('Injected render failure'); };
}`;

test('a render error shows a screen that says to call 999, and "Try again" recovers', async ({
  page,
  village,
  browserProblems,
}) => {
  await village.admin.client.post(`${village.path}/alerts`).send(VALID_INPUTS.alerts).expect(201);
  await page.addInitScript(BREAK_DATE_FORMATTING);
  await openAsFollower(page, [village.community]);

  await expect(page.getByRole('button', { name: 'Call 999' })).toBeVisible();
  await expectAccessibleScreen(page);
  expect(browserProblems.splice(0).join()).toContain('Injected render failure');

  await page.evaluate('restoreDateFormatting()');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Bridge closed')).toBeVisible();
});
