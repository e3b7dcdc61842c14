import { MINUTE_MS } from '@domain/common/durations';
import { createTestAccount, createTestOperator, signIn, TEST_PASSWORD } from '@test/server/fixtures';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { signInAs, submitSignIn } from './support/manager';

const NEW_PASSWORD = 'three random words';

test('the manager area downloads only when sign-in is opened', async ({ page, context }) => {
  const chunkUrls: string[] = [];
  context.on('request', (request) => request.url().includes('/manager-') && chunkUrls.push(request.url()));
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  expect(chunkUrls).toEqual([]);

  await page.getByRole('button', { name: 'Community manager sign-in' }).click();

  await expect(page.getByRole('heading', { name: 'Community manager sign-in' })).toBeVisible();
  expect(chunkUrls).not.toEqual([]);
});

test('a failed download of the manager area leaves a way back', async ({ page }) => {
  await page.route('**/manager-screens-*', (route) => route.abort());
  await page.goto('/manage');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Scan QR' })).toBeVisible();
});

test('refused credentials show an inline error', async ({ page, village }) => {
  await page.goto('/manage');
  await submitSignIn(page, { email: village.admin.email, password: 'not the password' });

  await expect(page.getByRole('alert')).toContainText(/email.*password/i);
  await expectAccessibleScreen(page);
});

test('sign-in offers a retry when the server is unreachable', async ({ page, village }) => {
  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await page.goto('/manage');
  await submitSignIn(page, village.admin);
  await expect(page.getByRole('alert')).toContainText('We could not reach the server');

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'Test Village' })).toBeVisible();
});

test('a session survives a reload with no token that scripts can read', async ({ page, village }) => {
  const loginResponse = page.waitForResponse('**/auth/login');
  await signInAs(page, village.admin);
  const { accessToken, refreshToken } = await (await loginResponse).json();
  const readableState = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));
  expect(readableState).not.toContain(accessToken);
  expect(readableState).not.toContain(refreshToken);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Test Village' })).toBeVisible();
});

test('signing out ends the session in every tab', async ({ page, context, village }) => {
  await signInAs(page, village.admin);
  const secondTab = await context.newPage();
  await secondTab.goto('/manage/account');

  await secondTab.getByRole('button', { name: 'Sign out' }).click();

  await expect(secondTab.getByRole('heading', { name: 'Community manager sign-in' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Community manager sign-in' })).toBeVisible();
  expect(await context.cookies()).toEqual([]);
});

test('a manager changes their password after the access token has expired', async ({ page, server, village }) => {
  await signInAs(page, village.editor, '/manage/account');
  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await expectAccessibleScreen(page);
  server.advanceClock(16 * MINUTE_MS);

  await page.keyboard.press('Enter');

  await expect(page.getByText('Password changed')).toBeVisible();
  await signIn(server, village.editor.email, NEW_PASSWORD);
});

test('losing the session mid-form loses no typing', async ({ page, server, village }) => {
  await signInAs(page, village.admin, `/manage/${village.community.id}/settings/details`);
  await page.getByLabel('Community name').fill('Upper Test Village');
  await village.admin.client
    .post('/auth/change-password')
    .send({ currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD })
    .expect(204);

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('anything you were typing is still here')).toBeVisible();
  await submitSignIn(page, { email: village.admin.email, password: NEW_PASSWORD });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect((await server.anonymous.get(village.path)).body.name).toBe('Upper Test Village');
});

test('the next account sees neither the drafts nor the typing of the last', async ({ page, server, village }) => {
  await publishItem(village, 'news', { title: 'Unpublished plan', status: 'draft' });
  await signInAs(page, village.admin, `/manage/${village.community.id}/news`);
  await page.getByText('Unpublished plan').click();
  await page.getByLabel('Title').fill('Unsaved plan');
  await village.admin.client
    .post('/auth/change-password')
    .send({ currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD })
    .expect(204);
  await page.getByRole('button', { name: 'Save as draft' }).click();

  await submitSignIn(page, await createTestAccount(server));

  await expect(page.getByRole('heading', { name: "You don't have permission" })).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveCount(0);
  await expect(page.getByText('Unpublished plan')).toHaveCount(0);
});

test('a save after losing the role shows the permission message', async ({ page, village }) => {
  await signInAs(page, village.admin, `/manage/${village.community.id}/settings/details`);
  await page.getByLabel('Community name').fill('Upper Test Village');
  await village.admin.client.put(`${village.path}/members/${village.editor.memberId}`).send({ role: 'admin' });
  await village.editor.client.delete(`${village.path}/members/${village.admin.memberId}`).expect(204);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toHaveText("You don't have permission");
});

test('an invitation link creates an account once', async ({ page, village }) => {
  await signInAs(page, village.admin, `/manage/${village.community.id}/members`);
  await page.getByLabel('Their email address').fill(`${'a'.repeat(60)}@example.org`);
  await page.keyboard.press('Enter');
  const invitationUrl = await page.getByText(/\/manage\/invitation#/).textContent();
  await expectAccessibleScreen(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'Waiting to accept' })).toBeVisible();
  await expectAccessibleScreen(page);

  await page.goto(invitationUrl);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'Create my account' }).click();
  await expect(page.getByText('Editor · Aberdeenshire, AB36')).toBeVisible();
  await expect(page).toHaveURL('/manage');

  await page.goto(invitationUrl);
  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
});

test('an existing account signs in to accept an invitation', async ({ page, server, village }) => {
  const account = await createTestAccount(server);
  const { body } = await village.admin.client
    .post(`${village.path}/members`)
    .send({ invitedEmail: account.email, role: 'admin' });

  await page.goto(body.invitationUrl);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in and accept' }).click();

  await expect(page.getByText('Admin · Aberdeenshire, AB36')).toBeVisible();
});

test('the operator’s reset link sets a new password', async ({ page, server, village }) => {
  await signInAs(page, await createTestOperator(server), '/manage/operator/accounts');
  const resetButton = page.getByRole('button', { name: `Reset link: ${village.editor.email}` });
  await expect(resetButton).toBeVisible();
  await expectAccessibleScreen(page);
  await resetButton.click();

  await page.goto(await page.getByText(/\/manage\/reset-password#/).textContent());
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await expectAccessibleScreen(page);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Editor · Aberdeenshire, AB36')).toBeVisible();
  await signIn(server, village.editor.email, NEW_PASSWORD);
});
