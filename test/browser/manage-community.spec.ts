import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { COMMUNITY_LIMITS } from '@domain/communities/input';
import { createTestCommunity, createTestOperator, type TestCommunity } from '@test/server/fixtures';
import { VALID_INPUTS } from '@test/server/inputs';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/manager';

const LONGEST_NAME = '<b>Llanfair</b> & District Community Council '.padEnd(COMMUNITY_LIMITS.name, 'W');

async function decodeQrCodes(png: Buffer) {
  // Without `wasmBinary`, the library downloads its decoder from a CDN.
  prepareZXingModule({
    overrides: { wasmBinary: await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
  });
  return (await readBarcodes(png)).map(({ text }) => text);
}

async function editCommunityName(page: Page, village: TestCommunity) {
  await signInAs(page, village.admin, `/manage/${village.community.id}/settings`);
  await page.getByRole('button', { name: 'Details and logo' }).click();
  await page.getByLabel('Community name').fill('Upper Test Village');
}

test('the set-up checklist ticks itself off', async ({ page, server }) => {
  const village = await createTestCommunity(server, { name: LONGEST_NAME });
  await signInAs(page, village.admin);
  await expect(page.getByText('0 of 6 done')).toBeVisible();
  await expectAccessibleScreen(page);

  await village.editor.client.post(`${village.path}/contacts`).send(VALID_INPUTS.contacts).expect(201);
  await page.getByRole('button', { name: /^Manage/ }).click();

  await expect(page.getByRole('button', { name: 'Add local contacts Done' })).toBeVisible();
  await expectAccessibleScreen(page);
});

test('the shared image holds the join code', async ({ page, village }) => {
  await signInAs(page, village.admin, `/manage/${village.community.id}/settings`);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share as an image' }).click();

  expect(await decodeQrCodes(await readFile(await (await download).path()))).toEqual(['cr-join:testvillage']);
});

test('the poster is one page whose QR code holds the public address', async ({ page, server }) => {
  const slug = 'w'.repeat(COMMUNITY_LIMITS.slug);
  const village = await createTestCommunity(server, { name: LONGEST_NAME, slug });
  await signInAs(page, village.admin, `/manage/${village.community.id}/settings`);
  await page.getByRole('button', { name: 'Print the poster' }).click();
  const posterHtml = await page.locator('#print-frame').getAttribute('srcdoc');
  await expectAccessibleScreen(page);

  await page.goto('/health');
  await page.setViewportSize({ width: 794, height: 1123 });
  await page.setContent(posterHtml);

  await expect(page.getByRole('heading')).toHaveText(LONGEST_NAME);
  expect(await decodeQrCodes(await page.screenshot())).toEqual([`${server.url}/c/${slug}`]);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('an admin saves a logo and a centre pasted from a maps app', async ({ page, server, village }) => {
  await editCommunityName(page, village);
  const buffer = await sharp({ create: { width: 600, height: 600, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a logo' }).click();
  await (await fileChooser).setFiles({ name: 'crest.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await page.getByLabel('Centre of the map').fill('57.25000° N, 3.10000° W');
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('img', { name: 'QR code for following Upper Test Village' })).toBeVisible();
  expect((await server.anonymous.get(village.path)).body).toMatchObject({
    centreLat: 57.25,
    centreLng: -3.1,
    logoUrl: expect.stringMatching(/^\/media\//),
  });
});

const EXITS: [name: string, exitForm: (page: Page) => Promise<unknown>, destination: string][] = [
  ['the Back button', (page) => page.getByRole('button', { name: 'Back', exact: true }).click(), 'Community settings'],
  ['the sidebar', (page) => page.getByRole('button', { name: 'Members', exact: true }).click(), 'Members'],
  ['the browser’s Back', (page) => page.evaluate(() => history.back()), 'Community settings'],
];

for (const [name, exitForm, destination] of EXITS) {
  test(`leaving a changed form by ${name} asks first`, async ({ page, village }) => {
    await page.setViewportSize({ width: 1280, height: 900 });
    await editCommunityName(page, village);

    await exitForm(page);
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(page.getByLabel('Community name')).toHaveValue('Upper Test Village');
    await expect(page).toHaveURL(/\/settings\/details$/);

    await exitForm(page);
    await page.getByRole('button', { name: 'Discard changes' }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(destination);
    await expect(page).not.toHaveURL(/details/);
  });
}

test('closing the tab on a changed form asks first', async ({ page, village }) => {
  await editCommunityName(page, village);
  const dialog = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
  await (await dialog).dismiss();
});

test('a stale save lets the admin keep their version', async ({ page, server, village }) => {
  await editCommunityName(page, village);
  await village.admin.client
    .put(village.path)
    .send({ ...village.community, name: 'Lower Test Village' })
    .expect(200);

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog', { name: 'This has changed since you opened it' })).toBeVisible();
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'Save my version' }).click();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect((await server.anonymous.get(village.path)).body.name).toBe('Upper Test Village');
});

test('saving is disabled offline, with the reason', async ({ page, context, village }) => {
  await editCommunityName(page, village);

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('You are offline');

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
  await expect(page.getByLabel('Community name')).toHaveValue('Upper Test Village');
});

test('the operator creates a community after correcting a slug that is taken', async ({ page, server }) => {
  await createTestCommunity(server, { slug: 'st-marys-mon' });
  await signInAs(page, await createTestOperator(server), '/manage/operator/communities/new');
  const createButton = page.getByRole('button', { name: 'Create community' });
  await createButton.click();
  await expect(page.getByLabel('Community name')).toBeFocused();
  await expectAccessibleScreen(page);

  await page.getByLabel('Community name').fill('St Mary’s, Môn');
  await page.getByRole('textbox', { name: 'Area' }).fill('Anglesey, LL61');
  await page.getByLabel('Centre of the map').fill('53.22, -4.2');
  await page.getByLabel('Their email address').fill('clerk@example.org');
  await createButton.click();
  await expect(page.getByText('This code has already been used')).toBeVisible();
  await expect(page.getByLabel('Join code')).toBeFocused();
  await page.getByLabel('Join code').fill('st-marys');
  await createButton.click();

  await expect(page.getByRole('dialog')).toContainText('/manage/invitation#');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'St Mary’s, Môn Anglesey' })).toBeVisible();
  await expectAccessibleScreen(page);
});

test('the operator deletes a community only after typing its slug', async ({ page, server, village }) => {
  await signInAs(page, await createTestOperator(server), '/manage/operator/communities');
  await page.getByRole('button', { name: 'Delete Test Village' }).click();
  await page.getByRole('button', { name: 'Delete community' }).click();
  await expect(page.getByText('That does not match the join code')).toBeVisible();
  await expectAccessibleScreen(page);
  await server.anonymous.get(village.path).expect(200);

  await page.getByLabel('Type testvillage to confirm').fill('testvillage');
  await page.getByRole('button', { name: 'Delete community' }).click();

  await expect(page.getByRole('heading', { name: 'No communities yet' })).toBeVisible();
});

test('the operator replaces a community’s last admin', async ({ page, server, village }) => {
  await signInAs(page, await createTestOperator(server), `/manage/${village.community.id}/members`);
  async function applyAction(action: string, email: string) {
    await page.getByRole('button', { name: `${action}: ${email}` }).click();
    await page.getByRole('dialog').getByRole('button', { name: action }).click();
  }

  await applyAction('Remove', village.admin.email);
  await expect(page.getByRole('status')).toContainText('admin');
  await applyAction('Make admin', village.editor.email);
  await expect(page.getByText('Role changed')).toBeVisible();
  await applyAction('Remove', village.admin.email);

  await expect(page.getByText(village.admin.email)).toBeHidden();
});

test('the operator finds an account and frees its address', async ({ page, server, village }) => {
  await signInAs(page, await createTestOperator(server), '/manage/operator/accounts');
  await page.getByRole('searchbox').fill('editor-');
  await expect(page.getByRole('button', { name: 'Free address' })).toHaveCount(1);

  await page.getByRole('button', { name: 'Free address' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByRole('heading', { name: 'Nothing matches' })).toBeVisible();
  expect((await village.admin.client.get(`${village.path}/members`)).body.items).toHaveLength(1);
});

test('the dashboard says when a community’s active alerts could not be refreshed', async ({ page, village }) => {
  await signInAs(page, village.admin);
  await expect(page.getByRole('button', { name: 'Send an alert' })).toBeVisible();
  await page.route('**/overview', (route) => route.abort());

  await page.getByRole('button', { name: 'Send an alert' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText('This may be out of date')).toBeVisible();
});

test('the header tells the operator which community a screen changes', async ({ page, server, village }) => {
  await signInAs(page, await createTestOperator(server), `/manage/${village.community.id}/members`);

  await expect(page.getByRole('main').getByText(village.community.name, { exact: true })).toBeVisible();
});
